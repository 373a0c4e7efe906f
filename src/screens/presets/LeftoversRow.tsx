import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Icon, useTheme } from 'react-native-paper'
import { Heading } from '../../components/layout/Heading'
import { Panel } from '../../components/layout/Panel'
import { Row } from '../../components/layout/Row'
import type { Disclosure } from '../../hooks/useDisclosure'

/** Shows and hides the scenes that other apps left behind. */
export function LeftoversRow({
    count,
    disclosure: { isOpen, open, close },
}: Readonly<{ count: number; disclosure: Disclosure }>): ReactElement {
    const { t } = useTranslation()
    const { colors } = useTheme()
    return (
        <>
            <Heading>{t('presets.leftovers')}</Heading>
            <Panel>
                <Row
                    title={t(
                        isOpen ? 'presets.hideScenes' : 'presets.showScenes',
                        { count },
                    )}
                    detail={t('presets.aboutLeftovers')}
                    trailing={
                        <Icon
                            source={isOpen ? 'chevron-up' : 'chevron-down'}
                            size={24}
                            color={colors.onSurfaceVariant}
                        />
                    }
                    onPress={isOpen ? close : open}
                />
            </Panel>
        </>
    )
}
