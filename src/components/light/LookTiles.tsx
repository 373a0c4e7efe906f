import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { LOOKS, type Look } from '../../domain/presets/looks'
import { Heading } from '../layout/Heading'
import { Wrap } from '../layout/Wrap'
import { screenColor } from './screenColor'
import { SwatchTile } from './SwatchTile'

interface Props {
    disabled?: boolean
    onPress: (look: Look) => void
}

export function LookTiles({
    disabled,
    onPress,
}: Readonly<Props>): ReactElement {
    const { t } = useTranslation()
    return (
        <>
            <Heading>{t('presets.looks')}</Heading>
            <Wrap>
                {LOOKS.map((look) => (
                    <SwatchTile
                        key={look.id}
                        name={t(`presets.look.${look.id}`)}
                        colors={
                            look.colors.length > 0
                                ? look.colors
                                : [screenColor({ ct: look.ct })]
                        }
                        disabled={disabled}
                        onPress={() => {
                            onPress(look)
                        }}
                    />
                ))}
            </Wrap>
        </>
    )
}
