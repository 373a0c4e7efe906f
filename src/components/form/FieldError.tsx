import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { HelperText } from 'react-native-paper'
import type { InputErrorCode } from './inputRules'

export function FieldError({
    errorCode,
}: Readonly<{ errorCode?: InputErrorCode }>): ReactElement | null {
    const { t } = useTranslation()
    if (errorCode === undefined) return null
    return (
        <HelperText
            type="error"
            role="alert"
            aria-live="polite"
            maxFontSizeMultiplier={2}
        >
            {t(`invalid.${errorCode}`)}
        </HelperText>
    )
}
