import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { AppButton } from '../../components/controls/AppButton'
import { Notice } from '../../components/controls/Notice'
import {
    CROSSING_ICONS,
    describeOutcome,
} from '../../components/geofence/describeOutcome'
import { Heading } from '../../components/layout/Heading'
import { Wrap } from '../../components/layout/Wrap'
import type { CrossingOutcome } from '../../domain/geofence/activity'
import { CROSSINGS, type Crossing } from '../../domain/geofence/profileChoice'
import { useRun } from '../../hooks/useRun'
import { actOnCrossing } from '../../store/features/geofence/crossing'

export function CrossingTest(): ReactElement {
    const { t } = useTranslation()
    const run = useRun()
    const [running, setRunning] = useState<Crossing | null>(null)
    const [outcome, setOutcome] = useState<CrossingOutcome | null>(null)

    async function simulate(crossing: Crossing): Promise<void> {
        setOutcome(null)
        setRunning(crossing)
        const result = await run(actOnCrossing(crossing))
        setRunning(null)
        setOutcome(result?.value ?? null)
    }

    return (
        <>
            <Heading>{t('geofence.test')}</Heading>
            <Wrap>
                {CROSSINGS.map((crossing) => (
                    <AppButton
                        key={crossing}
                        mode="outlined"
                        icon={CROSSING_ICONS[crossing]}
                        loading={running === crossing}
                        disabled={running !== null}
                        style={styles.button}
                        onPress={() => void simulate(crossing)}
                    >
                        {t(`geofence.simulate.${crossing}`)}
                    </AppButton>
                ))}
            </Wrap>
            {outcome && (
                <Notice
                    tone={outcome.kind === 'failed' ? 'error' : 'info'}
                    text={describeOutcome(outcome, t)}
                />
            )}
        </>
    )
}

const styles = StyleSheet.create({
    button: { flexGrow: 1 },
})
