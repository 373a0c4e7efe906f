import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Text } from 'react-native-paper'
import { Heading } from '../../components/layout/Heading'
import { Muted } from '../../components/layout/Muted'
import { Notice } from '../../components/controls/Notice'
import { Panel } from '../../components/layout/Panel'
import { Row } from '../../components/layout/Row'
import { Screen } from '../../components/screen/Screen'
import { useAppSelector } from '../../context/RuntimeProvider'
import { requireBridge } from '../../store/core/connection/selectors'
import { GUIDE_STEPS, GuideDrawing } from './GuideDrawing'

const HELP_TOPICS = [
    'fixedAddress',
    'dynamicDns',
    'noForwarding',
    'port80',
] as const

export function RemoteGuideScreen(): ReactElement {
    const { t } = useTranslation()
    const { address, pin } = useAppSelector(requireBridge)
    const facts = { host: address.host, port: pin === null ? 80 : 443 }

    return (
        <Screen title={t('guide.title')}>
            {GUIDE_STEPS.map((step, index) => (
                <Panel key={step} padded>
                    <GuideDrawing step={step} {...facts} />
                    <Text variant="titleMedium" role="heading">
                        {`${String(index + 1)}. `}
                        {t(`guide.step.${step}.title`, facts)}
                    </Text>
                    <Muted selectable>
                        {t(`guide.step.${step}.text`, facts)}
                    </Muted>
                </Panel>
            ))}
            <Notice
                tone="error"
                icon="shield-alert-outline"
                text={t('guide.warning')}
            />
            <Heading>{t('guide.help')}</Heading>
            <Panel>
                {HELP_TOPICS.map((topic) => (
                    <Row
                        key={topic}
                        title={t(`guide.topic.${topic}.title`)}
                        detail={t(`guide.topic.${topic}.text`)}
                    />
                ))}
            </Panel>
        </Screen>
    )
}
