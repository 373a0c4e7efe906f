import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { ProgressBar, Text } from 'react-native-paper'
import { AppButton } from './AppButton'
import { Panel } from '../layout/Panel'

interface Props {
    text: string
    /** From 0 to 1. */
    progress: number
    onCancel?: () => void
}

export function ProgressPanel({
    text,
    progress,
    onCancel,
}: Readonly<Props>): ReactElement {
    const { t } = useTranslation()
    return (
        <Panel padded>
            <View style={styles.line}>
                <Text variant="bodyLarge" style={styles.text}>
                    {text}
                </Text>
                {onCancel && (
                    <AppButton onPress={onCancel}>
                        {t('common.cancel')}
                    </AppButton>
                )}
            </View>
            <View>
                <ProgressBar accessibilityLabel={text} progress={progress} />
            </View>
        </Panel>
    )
}

const styles = StyleSheet.create({
    line: { flexDirection: 'row', alignItems: 'center' },
    text: { flex: 1 },
})
