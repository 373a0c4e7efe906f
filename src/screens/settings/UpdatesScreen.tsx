import { compact } from 'es-toolkit'
import { useEffect, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StatusNotices } from '../../components/connection/StatusNotices'
import { AppButton } from '../../components/controls/AppButton'
import { useAsk } from '../../components/controls/Questions'
import { Muted } from '../../components/layout/Muted'
import { Panel } from '../../components/layout/Panel'
import { Row } from '../../components/layout/Row'
import { Screen } from '../../components/screen/Screen'
import { useAppDispatch, useAppSelector } from '../../context/RuntimeProvider'
import { canCheck, type Firmware } from '../../domain/firmware/firmware'
import { useBusyRun } from '../../hooks/useRun'
import {
    requireBridge,
    selectIsReadOnly,
} from '../../store/core/connection/selectors'
import { selectFirmware } from '../../store/features/firmware/selectors'
import {
    checkForUpdates,
    followFirmware,
    installUpdates,
} from '../../store/features/firmware/updates'
import { describeFirmware } from './describeFirmware'

export function UpdatesScreen(): ReactElement {
    const { t } = useTranslation()
    const dispatch = useAppDispatch()
    const firmware = useAppSelector(selectFirmware)

    useEffect(() => {
        const following = new AbortController()
        void dispatch(followFirmware(following.signal))
        return () => {
            following.abort()
        }
    }, [dispatch])

    return (
        <Screen title={t('firmware.title')}>
            <StatusNotices />
            <Muted variant="bodyLarge">
                {firmware
                    ? describeFirmware(firmware, t)
                    : t('firmware.unread')}
            </Muted>
            {firmware && (
                <>
                    <UpdateButton firmware={firmware} />
                    <Devices firmware={firmware} />
                </>
            )}
        </Screen>
    )
}

interface Props {
    firmware: Firmware
}

/** Installs what is ready, or else checks for updates. */
function UpdateButton({ firmware }: Readonly<Props>): ReactElement {
    const { t } = useTranslation()
    const ask = useAsk()
    const [run, isBusy] = useBusyRun()
    const isReadOnly = useAppSelector(selectIsReadOnly)

    async function askAndInstall(): Promise<void> {
        const consequences = compact([
            firmware.bridge.state === 'ready' && t('firmware.bridgeRestarts'),
            firmware.devices.length > 0 && t('firmware.devicesRestart'),
        ])
        const isAgreed = await ask({
            title: t('firmware.installTitle'),
            text: consequences.join('\n\n'),
            yes: t('firmware.installYes'),
        })
        if (isAgreed) await run(installUpdates())
    }

    return firmware.state === 'ready' ? (
        <AppButton
            mode="contained"
            loading={isBusy}
            disabled={isReadOnly}
            onPress={() => void askAndInstall()}
        >
            {t('firmware.install')}
        </AppButton>
    ) : (
        <AppButton
            mode="contained-tonal"
            loading={isBusy || firmware.isChecking}
            disabled={isReadOnly || !canCheck(firmware)}
            onPress={() => void run(checkForUpdates())}
        >
            {t('firmware.check')}
        </AppButton>
    )
}

function Devices({
    firmware: { bridge, devices },
}: Readonly<Props>): ReactElement {
    const { t } = useTranslation()
    const bridgeName = useAppSelector(requireBridge).name
    const { version } = bridge
    const lines = compact([
        t(`firmware.state.${bridge.state}`),
        version && t('firmware.version', { version }),
    ])

    return (
        <Panel>
            <Row
                title={bridgeName}
                detail={lines.join('\n')}
                leading="router-wireless"
            />
            {devices.map(({ id, name, state }) => (
                <Row
                    key={id}
                    title={name}
                    detail={t(`firmware.state.${state}`)}
                    leading="update"
                />
            ))}
        </Panel>
    )
}
