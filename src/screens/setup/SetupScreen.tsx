import { useRouter } from 'expo-router'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Text } from 'react-native-paper'
import { AppIcon } from '../../components/controls/AppIcon'
import { useAsk } from '../../components/controls/Questions'
import { Heading } from '../../components/layout/Heading'
import { Muted } from '../../components/layout/Muted'
import { Screen } from '../../components/screen/Screen'
import { useAppSelector } from '../../context/RuntimeProvider'
import { GAP } from '../../context/theme'
import type { FoundBridge } from '../../domain/connection/bridge'
import type { Preview } from '../../domain/snapshot/preview'
import { selectBridge } from '../../store/core/connection/selectors'
import type { LeftBehind } from '../../store/features/bridgeChange/oldBridge'
import { AddressForm } from './AddressForm'
import { BridgeChangePreview, BridgeChangeResult } from './BridgeChangeSteps'
import { BridgeList } from './BridgeList'
import { LinkButtonStep } from './LinkButtonStep'

/** Pairs a bridge: the first one, the same one again, or another. */
export function SetupScreen(): ReactElement {
    const { t } = useTranslation()
    const router = useRouter()
    const ask = useAsk()
    // The bridge that was paired when the screen opened.
    const [previous] = useState(useAppSelector(selectBridge))
    const [chosen, setChosen] = useState<FoundBridge | null>(null)
    const [preview, setPreview] = useState<Preview | null>(null)
    const [leftBehind, setLeftBehind] = useState<LeftBehind | null>(null)

    async function choose(bridge: FoundBridge): Promise<void> {
        const isAnother = previous !== null && previous.id !== bridge.id
        const question = {
            title: t('setup.anotherTitle'),
            text: t('setup.anotherText'),
            yes: t('common.continue'),
        }
        if (!isAnother || (await ask(question))) setChosen(bridge)
    }

    // After the first pairing, the stack moves to Lights by itself.
    function finish(bridgeChange: Preview | null): void {
        if (bridgeChange) setPreview(bridgeChange)
        else if (previous) router.dismissTo('/')
    }

    function cancel(): void {
        setChosen(null)
        setPreview(null)
    }

    if (leftBehind)
        return (
            <Screen key="result" title={t('backup.move.title')}>
                <BridgeChangeResult leftBehind={leftBehind} />
            </Screen>
        )
    if (preview)
        return (
            <Screen key="preview" title={t('backup.move.title')}>
                <BridgeChangePreview
                    preview={preview}
                    onChanged={setLeftBehind}
                    onCancel={cancel}
                />
            </Screen>
        )

    return (
        <Screen
            // Each step starts scrolled to its top.
            key={chosen?.id}
            title={previous ? t('connection.pairAgain') : ''}
            hasBack={previous !== null}
        >
            {chosen ? (
                <LinkButtonStep
                    bridge={chosen}
                    onPaired={finish}
                    onCancel={cancel}
                />
            ) : (
                <>
                    {previous ? <Muted>{t('setup.again')}</Muted> : <Welcome />}
                    <Heading>{t('setup.bridges')}</Heading>
                    <BridgeList onChoose={(bridge) => void choose(bridge)} />
                    <Heading>{t('setup.manual')}</Heading>
                    <AddressForm onFound={(bridge) => void choose(bridge)} />
                </>
            )}
        </Screen>
    )
}

function Welcome(): ReactElement {
    const { t } = useTranslation()
    return (
        <View style={styles.welcome}>
            <AppIcon size={96} />
            <Text
                variant="headlineMedium"
                role="heading"
                style={styles.centred}
            >
                {t('setup.welcome')}
            </Text>
            <Muted variant="bodyLarge" style={styles.centred}>
                {t('setup.promise')}
            </Muted>
        </View>
    )
}

const styles = StyleSheet.create({
    welcome: { alignItems: 'center', gap: GAP, paddingBottom: GAP },
    centred: { textAlign: 'center' },
})
