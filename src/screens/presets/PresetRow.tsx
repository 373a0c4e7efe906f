import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useTheme } from 'react-native-paper'
import { AppIconButton } from '../../components/controls/AppIconButton'
import { Muted } from '../../components/layout/Muted'
import { Panel } from '../../components/layout/Panel'
import { Row } from '../../components/layout/Row'
import { describeTarget } from '../../components/light/describe'
import { MissingNote } from '../../components/light/MissingNote'
import { PresetFailureNote } from '../../components/light/PresetFailureNote'
import { swatchColors } from '../../components/light/screenColor'
import { Swatch } from '../../components/light/Swatch'
import { useAppSelector } from '../../context/RuntimeProvider'
import { groupTarget } from '../../domain/lights/target'
import type { Preset } from '../../domain/presets/preset'
import { useDisclosure } from '../../hooks/useDisclosure'
import { useRun } from '../../hooks/useRun'
import { selectIsReadOnly } from '../../store/core/connection/selectors'
import { selectLayout } from '../../store/core/home/selectors'
import { applyPreset } from '../../store/features/presets/apply'
import { selectIsApplied } from '../../store/features/presets/selectors'
import { selectIsOwnedByOtherPhone } from '../../store/features/presets/syncItems'
import { PresetMenu } from './PresetMenu'

export function PresetRow({
    preset,
}: Readonly<{ preset: Preset }>): ReactElement {
    const { t } = useTranslation()
    const { colors } = useTheme()
    const run = useRun()
    const menu = useDisclosure()
    const home = useAppSelector(selectLayout)
    const isReadOnly = useAppSelector(selectIsReadOnly)
    const isCurrent = useAppSelector((state) => selectIsApplied(state, preset))
    const hasOtherOwner = useAppSelector((state) =>
        selectIsOwnedByOtherPhone(state, preset),
    )
    const { id, name, groupId, states } = preset
    const target =
        groupId === null
            ? { lightIds: Object.keys(states), groupIds: [] }
            : groupTarget(groupId)

    return (
        <Panel
            style={isCurrent && { backgroundColor: colors.secondaryContainer }}
        >
            <Row
                title={name}
                detail={describeTarget(target, home, t)}
                note={
                    <>
                        <MissingNote usedBy={{ presets: [preset] }} />
                        <PresetFailureNote presetId={id} />
                        {hasOtherOwner && (
                            <Muted>{t('presets.otherPhone')}</Muted>
                        )}
                    </>
                }
                leading={
                    <Swatch
                        colors={swatchColors(Object.values(states))}
                        icon={isCurrent ? 'check-bold' : undefined}
                        size={48}
                    />
                }
                isSelected={isCurrent}
                disabled={isReadOnly}
                controls={
                    <AppIconButton
                        icon="dots-vertical"
                        name={t('common.moreFor', { name })}
                        onPress={menu.open}
                    />
                }
                onPress={() => void run(applyPreset(id))}
                onLongPress={menu.open}
            />
            {menu.isOpen && (
                <PresetMenu preset={preset} onDismiss={menu.close} />
            )}
        </Panel>
    )
}
