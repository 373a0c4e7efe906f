import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { Icon, useTheme } from 'react-native-paper'
import { SelectField } from '../../components/form/SelectField'
import { Heading } from '../../components/layout/Heading'
import { Muted } from '../../components/layout/Muted'
import { Panel } from '../../components/layout/Panel'
import { Row } from '../../components/layout/Row'
import type { AccessoryView } from '../../domain/accessories/accessoryView'
import { useBusyRun } from '../../hooks/useRun'
import { setSensitivity } from '../../store/features/accessories/manage'
import { useAccessoryFacts } from './useAccessoryFacts'

const THREE_LEVELS = ['low', 'medium', 'high'] as const
const FIVE_LEVELS = ['lowest', ...THREE_LEVELS, 'highest'] as const

/** What the accessory reports, and the setting that it keeps itself. */
export function DeviceSection({
    view,
    disabled,
}: Readonly<{ view: AccessoryView; disabled: boolean }>): ReactElement {
    const { t } = useTranslation()
    const { colors } = useTheme()
    const [run, isBusy] = useBusyRun()
    const facts = useAccessoryFacts(view)
    const {
        accessory,
        state: { sensitivity },
    } = view
    const levels =
        (sensitivity?.max ?? 0) < THREE_LEVELS.length
            ? THREE_LEVELS
            : FIVE_LEVELS

    return (
        <>
            {facts.length > 0 && <Heading>{t('accessories.device')}</Heading>}
            <Panel style={styles.facts}>
                {facts.map(({ icon, label, value, isWarning }) => (
                    <Row
                        key={label}
                        title={value}
                        detail={label}
                        style={styles.fact}
                        leading={
                            <Icon
                                source={icon}
                                size={24}
                                color={
                                    isWarning
                                        ? colors.error
                                        : colors.onSurfaceVariant
                                }
                            />
                        }
                    />
                ))}
            </Panel>
            {sensitivity && (
                <SelectField
                    label={t('accessories.sensitivity.title')}
                    choices={levels
                        .slice(0, sensitivity.max + 1)
                        .map((name, level) => ({
                            value: String(level),
                            label: t(`accessories.sensitivity.${name}`),
                        }))}
                    value={String(sensitivity.level)}
                    disabled={disabled || isBusy || sensitivity.isPending}
                    onChange={(level) =>
                        void run(setSensitivity(accessory.id, Number(level)))
                    }
                />
            )}
            {sensitivity?.isPending && (
                <Muted>{t('accessories.sensitivity.pending')}</Muted>
            )}
        </>
    )
}

const styles = StyleSheet.create({
    facts: { flexDirection: 'row', flexWrap: 'wrap' },
    fact: { flexGrow: 1, flexBasis: 175 },
})
