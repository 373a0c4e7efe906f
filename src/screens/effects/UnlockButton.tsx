import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Text } from 'react-native-paper'
import { AppButton } from '../../components/controls/AppButton'
import { AppDialog } from '../../components/controls/AppDialog'
import { useDisclosure } from '../../hooks/useDisclosure'
import { GAP } from '../../context/theme'
import type { Product } from '../../domain/effects/product'
import { Purchase } from './Purchase'
import type { Offers } from './useOffers'

/** The Start button of a locked effect, which opens the buy sheet. */
export function UnlockButton({
    effect,
    offers,
}: Readonly<{ effect: Product; offers: Offers }>): ReactElement {
    const { t } = useTranslation()
    const sheet = useDisclosure()
    const name = t(`effects.${effect}.title`)

    return (
        <>
            <AppButton
                mode="outlined"
                icon="play"
                accessibilityLabel={t('effects.startNamed', { name })}
                onPress={sheet.open}
            >
                {t('effects.start')}
            </AppButton>
            {sheet.isOpen && (
                <AppDialog
                    title={t('effects.unlock', { name })}
                    dismissLabel={t('effects.notNow')}
                    onDismiss={sheet.close}
                >
                    <View style={styles.sheet}>
                        {offers.errorCode !== 'noStore' && (
                            <Text variant="bodyMedium">
                                {t('effects.unlockText')}
                            </Text>
                        )}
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
