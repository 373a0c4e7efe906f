import { yupResolver } from '@hookform/resolvers/yup'
import { isEqual } from 'es-toolkit'
import { useRouter } from 'expo-router'
import { useState, type ReactElement } from 'react'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { Icon } from 'react-native-paper'
import { object } from 'yup'
import { AppButton } from '../../components/AppButton'
import { EditorScreen } from '../../components/form/EditorScreen'
import { ADDRESS_INPUT, TextField } from '../../components/form/TextField'
import { useField } from '../../components/form/useField'
import { Muted } from '../../components/layout/Muted'
import { Notice } from '../../components/layout/Notice'
import { Panel } from '../../components/layout/Panel'
import { Row } from '../../components/layout/Row'
import { useAsk } from '../../components/Questions'
import { useBusyRun, useRun } from '../../components/useRun'
import { useAppSelector } from '../../context/RuntimeProvider'
import { formatAddress, parseAddress, type Address } from '../../domain/address'
import type { RemoteVerdict } from '../../domain/bridge'
import { addressRule } from '../../domain/inputRules'
import { saveRemote, testRemote } from '../../store/connection/remote'
import { requireBridge } from '../../store/connection/selectors'

const schema = object({ host: addressRule })

export function RemoteScreen(): ReactElement {
    const { t } = useTranslation()
    const router = useRouter()
    const run = useRun()
    const ask = useAsk()
    const [runTest, isTesting] = useBusyRun()
    const { remote, pin } = useAppSelector(requireBridge)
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
    const hasAgreed =
        remote !== null && remote.plain && isEqual(remote.address, address)

    async function test(): Promise<void> {
        setTested(null)
        if (!(await form.trigger()) || address === null) return
        const result = await runTest(testRemote(address))
        setTested(result && { address, verdict: result.value })
    }

    async function save(): Promise<object | null> {
        if (address === null) return run(saveRemote(null))

        const plain =
            verdict !== 'working' &&
            (verdict === 'plainOnly' || pin === null || hasAgreed)
        const question = {
            title: t('remote.plainTitle'),
            text: t('remote.plainText'),
            yes: t('remote.plainYes'),
            isDestructive: true,
        }
        if (plain && !hasAgreed && !(await ask(question))) return null
        return run(saveRemote({ address, plain }))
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
                    tone={
                        verdict === 'working' || verdict === 'plainOnly'
                            ? 'info'
                            : 'problem'
                    }
                    text={t(`remote.verdict.${verdict}`)}
                />
            )}
            {hasAgreed && (
                <Notice
                    icon="lock-open-outline"
                    text={t('remote.plainInUse')}
                />
            )}
            {pin === null && remote?.plain === false && (
                <Notice tone="problem" text={t('remote.needsConsent')} />
            )}
            <Muted>{t('remote.testHint')}</Muted>
            <Panel>
                <Row
                    title={t('guide.title')}
                    detail={t('guide.summary')}
                    leading="book-open-outline"
                    mark={<Icon source="chevron-right" size={24} />}
                    onPress={() => {
                        router.push('/remote-guide')
                    }}
                />
            </Panel>
        </EditorScreen>
    )
}
