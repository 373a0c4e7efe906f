import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { Text } from 'react-native-paper'
import { AppButton } from '../../components/controls/AppButton'
import { Notice } from '../../components/controls/Notice'
import { Wrap } from '../../components/layout/Wrap'
import type { Product } from '../../domain/effects/product'
import { showToast } from '../../hooks/toast'
import { useRestorePurchases } from '../../hooks/useRestorePurchases'
import { useBusyRun } from '../../hooks/useRun'
import { buyEffect } from '../../store/features/effects/purchases'
import type { Offers } from './useOffers'

/** The price with Buy and Restore, or why there is none. */
export function Purchase({
    effect,
    offers,
}: Readonly<{ effect: Product; offers: Offers }>): ReactElement {
    const { t } = useTranslation()
    const [run, isBuying] = useBusyRun()
    const [restore, isRestoring] = useRestorePurchases()
    const name = t(`effects.${effect}.title`)
    const price = offers.list.find(({ product }) => product === effect)?.price
    const hasStore = offers.errorCode !== 'noStore'
    const retry = { label: t('common.retry'), onPress: offers.reload }

    async function buy(): Promise<void> {
        const outcome = (await run(buyEffect(effect)))?.value
        if (outcome === 'bought')
            showToast('success', t('effects.bought', { name }))
        if (outcome === 'refused') showToast('error', t('effects.refused'))
    }

    return (
        <>
            {offers.errorCode && (
                <Notice
                    text={t(`errorCode.${offers.errorCode}`)}
                    action={hasStore ? retry : undefined}
                />
            )}
            {hasStore && (
                <Wrap>
                    {price !== undefined && (
                        <Text variant="titleLarge" style={styles.price}>
                            {price}
                        </Text>
                    )}
                    <AppButton
                        mode="contained"
                        accessibilityLabel={t('effects.buyNamed', { name })}
                        disabled={price === undefined}
                        loading={isBuying}
                        style={styles.buy}
                        onPress={() => void buy()}
                    >
                        {t('effects.buy')}
                    </AppButton>
                    <AppButton
                        loading={isRestoring}
                        style={styles.restore}
                        onPress={() => void restore()}
                    >
                        {t('effects.restore')}
                    </AppButton>
                </Wrap>
            )}
        </>
    )
}

const styles = StyleSheet.create({
    price: { marginRight: 8 },
    buy: { flexGrow: 12 },
    restore: { flexGrow: 1 },
})
