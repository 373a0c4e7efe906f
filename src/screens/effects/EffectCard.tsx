import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Text } from 'react-native-paper'
import { groupChoices } from '../../components/form/choices'
import { SelectField } from '../../components/form/SelectField'
import { Muted } from '../../components/layout/Muted'
import { Panel } from '../../components/layout/Panel'
import { useAppDispatch, useAppSelector } from '../../context/RuntimeProvider'
import { GAP, GUTTER } from '../../context/theme'
import type { EffectSettings } from '../../domain/effects/settings'
import type { Product } from '../../domain/effects/product'
import { effectTuned } from '../../store/features/effects/effectsSlice'
import {
    selectEffectGroup,
    selectEffectSettings,
    selectIsOwned,
    selectIsRunning,
} from '../../store/features/effects/selectors'
import { selectGroups } from '../../store/core/home/selectors'
import { Artwork } from './Artwork'
import { InterruptionNotice } from './InterruptionNotice'
import { PaletteField } from './PaletteField'
import { Purchase } from './Purchase'
import { StartButton } from './StartButton'
import { UnlockButton } from './UnlockButton'
import type { Offers } from './useOffers'

interface Props {
    effect: Product
    offers: Offers
    artwork: ReactNode
    /** The setting that only this effect has. */
    children: ReactNode
}

export function EffectCard({
    effect,
    offers,
    artwork,
    children,
}: Readonly<Props>): ReactElement {
    const { t } = useTranslation()
    const dispatch = useAppDispatch()
    const groups = useAppSelector(selectGroups)
    const group = useAppSelector((state) => selectEffectGroup(state, effect))
    const { palette } = useAppSelector(selectEffectSettings)[effect]
    const isOwned = useAppSelector((state) => selectIsOwned(state, effect))
    const isRunning = useAppSelector((state) => selectIsRunning(state, effect))
    const ownedBadge = isRunning ? 'playing' : null
    const allLights = { value: '', label: t('effects.allLights') }

    function changeSettings(change: Partial<EffectSettings[Product]>): void {
        dispatch(effectTuned({ effect, change }))
    }

    return (
        <Panel>
            <Artwork palette={palette} badge={isOwned ? ownedBadge : 'locked'}>
                {artwork}
            </Artwork>
            <View style={styles.body}>
                <View style={styles.title}>
                    <Text variant="titleLarge" role="heading">
                        {t(`effects.${effect}.title`)}
                    </Text>
                    <Muted>{t(`effects.${effect}.text`)}</Muted>
                </View>
                <InterruptionNotice effect={effect} />
                {isOwned ? (
                    <>
                        <StartButton effect={effect} isRunning={isRunning} />
                        <SelectField
                            label={t('effects.group')}
                            choices={group ? groupChoices(groups) : [allLights]}
                            value={group?.id ?? allLights.value}
                            disabled={isRunning || !group}
                            onChange={(groupId) => {
                                changeSettings({ groupId })
                            }}
                        />
                        <PaletteField
                            value={palette}
                            onChange={(colors) => {
                                changeSettings({ palette: colors })
                            }}
                        />
                        {children}
                    </>
                ) : (
                    <>
                        <Purchase effect={effect} offers={offers} />
                        <UnlockButton effect={effect} offers={offers} />
                    </>
                )}
            </View>
        </Panel>
    )
}

const styles = StyleSheet.create({
    body: { gap: GAP, padding: GUTTER },
    title: { gap: 4 },
})
