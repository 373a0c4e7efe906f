import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useTheme } from 'react-native-paper'
import { AppIconButton } from '../../components/AppIconButton'
import { Panel } from '../../components/layout/Panel'
import { Row } from '../../components/layout/Row'
import { describeTarget } from '../../components/light/describe'
import { Swatch } from '../../components/light/Swatch'
import { useDisclosure } from '../../components/useDisclosure'
import { useRun } from '../../components/useRun'
import { useAppSelector } from '../../context/RuntimeProvider'
import { swatchColors } from '../../domain/likeness'
import type { Preset } from '../../domain/preset'
import { groupTarget } from '../../domain/target'
import { selectIsReadOnly } from '../../store/connection/selectors'
import { selectLayout } from '../../store/home/selectors'
import { applyPreset } from '../../store/presets/apply'
import { selectIsShowing } from '../../store/presets/selectors'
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
    const isCurrent = useAppSelector((state) => selectIsShowing(state, preset))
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
