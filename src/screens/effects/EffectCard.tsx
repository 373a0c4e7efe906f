import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Icon, Text } from 'react-native-paper'
import { groupChoices } from '../../components/form/choices'
import { SelectField } from '../../components/form/SelectField'
import { Muted } from '../../components/layout/Muted'
import { Panel } from '../../components/layout/Panel'
import { useAppDispatch, useAppSelector } from '../../context/RuntimeProvider'
import { GAP, GUTTER } from '../../context/theme'
import type { Product } from '../../domain/product'
import { effectTuned } from '../../store/effects/effectsSlice'
import {
    selectEffectGroup,
    selectEffectSettings,
    selectIsOwned,
    selectRunningShow,
} from '../../store/effects/selectors'
import { selectGroups } from '../../store/home/selectors'
import { PaletteField } from './PaletteField'
import { Purchase } from './Purchase'
import { StartButton } from './StartButton'
import type { Offers } from './useOffers'

/** A dark room in both themes: the lamps' colours need one. */
const NIGHT = '#140B10'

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
    const isRunning = useAppSelector(
        (state) => selectRunningShow(state)?.effect === effect,
    )

    return (
        <Panel>
            <View style={styles.artwork}>{artwork}</View>
            <View style={styles.body}>
                <View style={styles.title}>
                    <Text variant="titleLarge" role="heading">
                        {t(`effects.${effect}.title`)}
                    </Text>
                    {!isOwned && <Icon source="lock-outline" size={20} />}
                </View>
                <Muted>{t(`effects.${effect}.text`)}</Muted>
                {isOwned ? (
                    <>
                        <SelectField
                            label={t('effects.group')}
                            choices={groupChoices(groups)}
                            value={group?.id ?? ''}
                            disabled={isRunning || groups.length === 0}
                            onChange={(groupId) =>
                                dispatch(
                                    effectTuned({
                                        effect,
                                        change: { groupId },
                                    }),
                                )
                            }
                        />
                        <PaletteField
                            value={palette}
                            onChange={(colors) =>
                                dispatch(
                                    effectTuned({
                                        effect,
                                        change: { palette: colors },
                                    }),
                                )
                            }
                        />
                        {children}
                    </>
                ) : (
                    <Purchase effect={effect} offers={offers} />
                )}
                <StartButton
                    effect={effect}
                    offers={offers}
                    isOwned={isOwned}
                    isRunning={isRunning}
                    hasGroup={group !== undefined}
                />
            </View>
        </Panel>
    )
}

const styles = StyleSheet.create({
    artwork: { height: 150, overflow: 'hidden', backgroundColor: NIGHT },
    body: { gap: GAP, padding: GUTTER },
    title: { flexDirection: 'row', alignItems: 'center', gap: 8 },
})
