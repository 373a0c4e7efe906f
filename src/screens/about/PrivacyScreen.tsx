import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Panel } from '../../components/layout/Panel'
import { Row } from '../../components/layout/Row'
import { Screen } from '../../components/screen/Screen'

const TOPICS = [
    { name: 'data', icon: 'cellphone-lock' },
    { name: 'location', icon: 'map-marker-outline' },
    { name: 'microphone', icon: 'microphone-outline' },
    { name: 'backups', icon: 'file-outline' },
    { name: 'crashes', icon: 'bug-outline' },
] as const

export function PrivacyScreen(): ReactElement {
    const { t } = useTranslation()
    return (
        <Screen title={t('about.privacy')}>
            {TOPICS.map(({ name, icon }) => (
                <Panel key={name}>
                    <Row
                        title={t(`about.topic.${name}.title`)}
                        detail={t(`about.topic.${name}.text`)}
                        leading={icon}
                    />
                </Panel>
            ))}
        </Screen>
    )
}
