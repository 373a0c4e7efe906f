import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { AppDialog } from '../../components/controls/AppDialog'
import { Muted } from '../../components/layout/Muted'
import { Panel } from '../../components/layout/Panel'
import { Row } from '../../components/layout/Row'
import { Screen } from '../../components/screen/Screen'
import licenses from './licenses.json'

export function LicensesScreen(): ReactElement {
    const { t } = useTranslation()
    const [openName, setOpenName] = useState<string | null>(null)
    const open = licenses.find(({ name }) => name === openName)

    return (
        <Screen title={t('about.licenses')}>
            <Muted>{t('about.licensesIntro')}</Muted>
            <Panel>
                {licenses.map(({ name, version, license }) => (
                    <Row
                        key={name}
                        title={name}
                        detail={
                            license === null
                                ? version
                                : `${version} · ${license}`
                        }
                        onPress={() => {
                            setOpenName(name)
                        }}
                    />
                ))}
            </Panel>
            {open && (
                <AppDialog
                    title={open.name}
                    dismissLabel={t('common.done')}
                    onDismiss={() => {
                        setOpenName(null)
                    }}
                >
                    <Muted variant="bodySmall" selectable>
                        {unwrap(open.text)}
                    </Muted>
                </AppDialog>
            )}
        </Screen>
    )
}

// Licence files break their lines at 80 columns, which leaves ragged lines on a phone.
function unwrap(text: string): string {
    return text
        .split(/\n[ \t]*\n/)
        .map((paragraph) => paragraph.trim().replaceAll(/\s+/g, ' '))
        .join('\n\n')
}
