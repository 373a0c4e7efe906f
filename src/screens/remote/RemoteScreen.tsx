import { yupResolver } from '@hookform/resolvers/yup'
import { isEqual } from 'es-toolkit'
import { useRouter } from 'expo-router'
import { useState, type ReactElement } from 'react'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { Icon } from 'react-native-paper'
import { object } from 'yup'
import { AppButton } from '../../components/controls/AppButton'
import { Notice } from '../../components/controls/Notice'
import { useAsk } from '../../components/controls/Questions'
import { EditorScreen } from '../../components/form/EditorScreen'
import { addressRule } from '../../components/form/inputRules'
import { ADDRESS_INPUT, TextField } from '../../components/form/TextField'
import { useField } from '../../components/form/useField'
import { Muted } from '../../components/layout/Muted'
import { Panel } from '../../components/layout/Panel'
import { Row } from '../../components/layout/Row'
import { useAppSelector } from '../../context/RuntimeProvider'
import {
    formatAddress,
    parseAddress,
    type Address,
} from '../../domain/connection/address'
import type { RemoteVerdict } from '../../domain/connection/bridge'
import {
    hasPlainConsent,
    knownFailure,
    lacksPlainConsent,
    planRemoteAccess,
    reachesBridge,
} from '../../domain/connection/remoteAccess'
import { useBusyRun, useRun } from '../../hooks/useRun'
import { requireBridge } from '../../store/core/connection/selectors'
import {
    saveRemote,
    testRemote,
} from '../../store/features/remoteAccess/remote'

const schema = object({ host: addressRule })

export function RemoteScreen(): ReactElement {
    const { t } = useTranslation()
    const router = useRouter()
    const run = useRun()
    const ask = useAsk()
    const [runTest, isTesting] = useBusyRun()
    const bridge = useAppSelector(requireBridge)
    const { remote } = bridge
    const form = useForm({
        resolver: yupResolver(schema),
        defaultValues: { host: remote ? formatAddress(remote.address) : '' },
    })
    const host = useField(form, 'host')
    const [tested, setTested] = useState<{
        address: Address
        verdict: RemoteVerdict
    } | null>(null)

    const { address } = parseAddress(host.value)
    const verdict =
        tested && isEqual(tested.address, address) ? tested.verdict : null

    async function test(): Promise<void> {
        setTested(null)
        if (!(await form.trigger()) || address === null) return
        const result = await runTest(testRemote(address))
        setTested(result && { address, verdict: result.value })
    }

    function askToSaveAnyway(failure: RemoteVerdict): Promise<boolean> {
        return ask({
            title: t('remote.failedTitle'),
            text: t(`remote.verdict.${failure}`),
            yes: t('remote.failedYes'),
        })
    }

    async function save(): Promise<object | null> {
        if (address === null) return run(saveRemote(null))

        const failure = knownFailure(bridge, address, verdict)
        if (failure && !(await askToSaveAnyway(failure))) return null

        const { access, needsConsent } = planRemoteAccess(
            bridge,
            address,
            verdict,
        )
        const question = {
            title: t('remote.plainTitle'),
            text: t('remote.plainText'),
            yes: t('remote.plainYes'),
            isDestructive: true,
        }
        if (needsConsent && !(await ask(question))) return null
        return run(saveRemote(access))
    }

    return (
        <EditorScreen title={t('remote.title')} form={form} onSave={save}>
            <Muted variant="bodyLarge">{t('remote.intro')}</Muted>
            <TextField
                {...host}
                {...ADDRESS_INPUT}
                label={t('remote.host')}
                placeholder="home.example.org"
                onSubmitEditing={() => void test()}
            />
            <AppButton
                mode="contained-tonal"
                icon="lan-connect"
                loading={isTesting}
                disabled={host.value.trim() === ''}
                onPress={() => void test()}
            >
                {t('remote.test')}
            </AppButton>
            {verdict && (
                <Notice
                    tone={reachesBridge(verdict) ? 'info' : 'error'}
                    text={t(`remote.verdict.${verdict}`)}
                />
            )}
            {hasPlainConsent(remote, address) && (
                <Notice
                    icon="lock-open-outline"
                    text={t('remote.plainInUse')}
                />
            )}
            {lacksPlainConsent(bridge) && (
                <Notice tone="error" text={t('remote.needsConsent')} />
            )}
            <Muted>{t('remote.testHint')}</Muted>
            <Panel>
                <Row
                    title={t('guide.title')}
                    detail={t('guide.summary')}
                    leading="book-open-outline"
                    trailing={<Icon source="chevron-right" size={24} />}
                    onPress={() => {
                        router.push('/remote-guide')
                    }}
                />
            </Panel>
        </EditorScreen>
    )
}
