import { yupResolver } from '@hookform/resolvers/yup'
import { useRouter } from 'expo-router'
import { useState, type ReactElement } from 'react'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { object, string } from 'yup'
import { AppButton } from '../../components/AppButton'
import { TextField } from '../../components/form/TextField'
import { useField } from '../../components/form/useField'
import { Heading } from '../../components/layout/Heading'
import { Muted } from '../../components/layout/Muted'
import { Notice } from '../../components/layout/Notice'
import { Panel } from '../../components/layout/Panel'
import { Placeholder } from '../../components/layout/Placeholder'
import { Row } from '../../components/layout/Row'
import { Screen } from '../../components/layout/Screen'
import { ProgressPanel } from '../../components/ProgressPanel'
import { useHomeNow } from '../../components/useHomeNow'
import { useAppSelector } from '../../context/RuntimeProvider'
import { fault } from '../../domain/inputRules'
import { pickLights } from '../../domain/light'
import { parseSerials } from '../../domain/serials'
import { selectLayout } from '../../store/home/selectors'
import { SCAN_MS } from '../../store/lights/manage'
import { useLampScan } from './useLampScan'

const schema = object({
    serials: string()
        .defined()
        .test(
            'serials',
            fault('badSerial'),
            (text) => parseSerials(text) !== null,
        ),
})

export function AddLightsScreen(): ReactElement {
    const { t } = useTranslation()
    const router = useRouter()
    const scan = useLampScan()
    const form = useForm({
        resolver: yupResolver(schema),
        defaultValues: { serials: '' },
    })
    const serials = useField(form, 'serials')
    const found = pickLights(
        useAppSelector(selectLayout).lights,
        scan.foundIds ?? [],
    )
    const search = form.handleSubmit((values) =>
        scan.start(parseSerials(values.serials) ?? []),
    )

    return (
        <Screen title={t('lamp.add')}>
            <Placeholder
                icon="lightbulb-on-outline"
                title={t('lamp.addTitle')}
                text={t('lamp.addText')}
            />
            {scan.isRunning ? (
                <ScanProgress />
            ) : (
                <>
                    {scan.foundIds?.length === 0 && (
                        <Notice text={t('lamp.noneFound')} />
                    )}
                    <TextField
                        {...serials}
                        label={t('lamp.serials')}
                        autoCapitalize="characters"
                        autoCorrect={false}
                    />
                    <Muted variant="bodySmall">{t('lamp.serialsHelp')}</Muted>
                    <AppButton
                        mode="contained"
                        icon="magnify"
                        onPress={() => void search()}
                    >
                        {t('lamp.search')}
                    </AppButton>
                </>
            )}
            {found.length > 0 && <Heading>{t('lamp.found')}</Heading>}
            <Panel>
                {found.map(({ id, name }) => (
                    <Row
                        key={id}
                        title={name}
                        detail={t('lamp.foundHint')}
                        leading="lightbulb-outline"
                        onPress={() => {
                            router.push({ pathname: '/light', params: { id } })
                        }}
                    />
                ))}
            </Panel>
        </Screen>
    )
}

function ScanProgress(): ReactElement {
    const { t } = useTranslation()
    const now = useHomeNow()
    const [startedAt] = useState(now)
    return (
        <ProgressPanel
            text={t('lamp.searching')}
            progress={Math.min(1, (now - startedAt) / SCAN_MS)}
        />
    )
}
