import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Text } from 'react-native-paper'
import { AppButton } from '../../components/AppButton'
import { AppDialog } from '../../components/AppDialog'
import { Notice } from '../../components/layout/Notice'
import { showToast } from '../../components/Toasts'
import { useDisclosure } from '../../components/useDisclosure'
import {
    useAppDispatch,
    useAppSelector,
    useServices,
} from '../../context/RuntimeProvider'
import { GAP } from '../../context/theme'
import { problemOf, type Problem } from '../../domain/problem'
import type { Product } from '../../domain/product'
import { selectIsReadOnly } from '../../store/connection/selectors'
import { startEffect, stopEffect } from '../../store/effects/show'
import { Purchase } from './Purchase'
import type { Offers } from './useOffers'

interface Props {
    effect: Product
    offers: Offers
    isOwned: boolean
    isRunning: boolean
    hasGroup: boolean
}

/** Start or Stop, and whatever stands in the way of a start. */
export function StartButton({
    effect,
    offers,
    isOwned,
    isRunning,
    hasGroup,
}: Readonly<Props>): ReactElement {
    const { t } = useTranslation()
    const { lifecycle } = useServices()
    const dispatch = useAppDispatch()
    const buySheet = useDisclosure()
    const isReadOnly = useAppSelector(selectIsReadOnly)
    const [isBusy, setIsBusy] = useState(false)
    const [problem, setProblem] = useState<Problem | null>(null)
    const name = t(`effects.${effect}.title`)
    const verb = isRunning ? 'stop' : 'start'

    async function startOrStop(): Promise<void> {
        setIsBusy(true)
        setProblem(
            await dispatch(isRunning ? stopEffect() : startEffect(effect)).then(
                () => null,
                problemOf,
            ),
        )
        setIsBusy(false)
    }

    function press(): void {
        if (isRunning || (isOwned && hasGroup)) void startOrStop()
        else if (isOwned) showToast('error', t('effects.noGroup'))
        else buySheet.open()
    }

    const openSettings = {
        label: t('common.openSettings'),
        onPress: () => void lifecycle.openSystemSettings(),
    }
    return (
        <>
            {problem && (
                <Notice
                    tone="problem"
                    text={t(`problem.${problem}`)}
                    action={
                        problem === 'noMicrophone' ? openSettings : undefined
                    }
                />
            )}
            <AppButton
                mode={isOwned ? 'contained' : 'outlined'}
                icon={isRunning ? 'stop' : 'play'}
                accessibilityLabel={t(`effects.${verb}Named`, { name })}
                disabled={isOwned && isReadOnly}
                loading={isBusy}
                onPress={press}
            >
                {t(`effects.${verb}`)}
            </AppButton>
            {buySheet.isOpen && !isOwned && (
                <AppDialog
                    title={t('effects.unlock', { name })}
                    dismissLabel={t('effects.notNow')}
                    onDismiss={buySheet.close}
                >
                    <View style={styles.sheet}>
                        <Text variant="bodyMedium">
                            {t('effects.unlockText')}
                        </Text>
                        <Purchase effect={effect} offers={offers} />
                    </View>
                </AppDialog>
            )}
        </>
    )
}

const styles = StyleSheet.create({
    sheet: { gap: GAP },
})
