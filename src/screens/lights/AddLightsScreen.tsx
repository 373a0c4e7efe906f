import { yupResolver } from '@hookform/resolvers/yup'
import { useRouter } from 'expo-router'
import { useState, type ReactElement } from 'react'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { object, string } from 'yup'
import { StatusNotices } from '../../components/connection/StatusNotices'
import { AppButton } from '../../components/controls/AppButton'
import { Notice } from '../../components/controls/Notice'
import { ProgressPanel } from '../../components/controls/ProgressPanel'
import { errorKey } from '../../components/form/inputRules'
import { TextField } from '../../components/form/TextField'
import { useField } from '../../components/form/useField'
import { Heading } from '../../components/layout/Heading'
import { Muted } from '../../components/layout/Muted'
import { Panel } from '../../components/layout/Panel'
import { Placeholder } from '../../components/layout/Placeholder'
import { Row } from '../../components/layout/Row'
import { Screen } from '../../components/screen/Screen'
import { useAppSelector } from '../../context/RuntimeProvider'
import { pickLights } from '../../domain/lights/light'
import { parseSerials } from '../../domain/lights/serials'
import { useBridgeNow } from '../../hooks/useBridgeNow'
import { selectLayout } from '../../store/core/home/selectors'
import { LIGHT_SEARCH_MS } from '../../store/core/lights/search'
import { RoomRow } from './RoomRow'
import { useLightSearch } from './useLightSearch'

const schema = object({
    serials: string()
        .defined()
        .test(
            'serials',
            errorKey('badSerial'),
            (text) => parseSerials(text) !== null,
        ),
})

export function AddLightsScreen(): ReactElement {
    const { t } = useTranslation()
    const router = useRouter()
    const search = useLightSearch()
    const form = useForm({
        resolver: yupResolver(schema),
        defaultValues: { serials: '' },
    })
    const serials = useField(form, 'serials')
    const found = pickLights(
        useAppSelector(selectLayout).lights,
        search.foundIds,
    )
    const submit = form.handleSubmit((values) =>
        search.start(parseSerials(values.serials) ?? []),
    )

    return (
        <Screen title={t('light.add')}>
            <StatusNotices />
            <Placeholder
                icon="lightbulb-on-outline"
                title={t('light.addTitle')}
                text={t('light.addText')}
            />
            {search.isRunning ? (
                <SearchProgress />
            ) : (
                <>
                    {search.hasEnded && (
                        <Notice
                            text={t(
                                found.length === 0
                                    ? 'light.noneFound'
                                    : 'light.searchEnded',
                            )}
                        />
                    )}
                    <TextField
                        {...serials}
                        label={t('light.serials')}
                        autoCapitalize="characters"
                        autoCorrect={false}
                    />
                    <Muted variant="bodySmall">{t('light.serialsHelp')}</Muted>
                    <AppButton
                        mode="contained"
                        icon="magnify"
                        onPress={() => void submit()}
                    >
                        {t('light.search')}
                    </AppButton>
                </>
            )}
            {found.length > 0 && <Heading>{t('light.found')}</Heading>}
            {found.map((light) => (
                <Panel key={light.id}>
                    <Row
                        isProminent
                        title={light.name}
                        detail={t('light.foundHint')}
                        leading="lightbulb-outline"
                        onPress={() => {
                            router.push({
                                pathname: '/light',
                                params: { id: light.id },
                            })
                        }}
                    />
                    <RoomRow light={light} />
                </Panel>
            ))}
        </Screen>
    )
}

function SearchProgress(): ReactElement {
    const { t } = useTranslation()
    const now = useBridgeNow()
    const [startedAt] = useState(now)
    return (
        <ProgressPanel
            text={t('light.searching')}
            progress={Math.min(1, (now - startedAt) / LIGHT_SEARCH_MS)}
        />
    )
}
