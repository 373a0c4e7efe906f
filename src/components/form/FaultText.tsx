import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { HelperText } from 'react-native-paper'
import type { InputFault } from '../../domain/inputRules'

export function FaultText({
    fault,
}: Readonly<{ fault?: InputFault }>): ReactElement | null {
    const { t } = useTranslation()
    if (fault === undefined) return null
    return (
        <HelperText
            type="error"
            role="alert"
            aria-live="polite"
            maxFontSizeMultiplier={2}
        >
            {t(`invalid.${fault}`)}
        </HelperText>
    )
}
