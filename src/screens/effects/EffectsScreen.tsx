import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StatusNotices } from '../../components/connection/StatusNotices'
import { LabelledSlider } from '../../components/controls/LabelledSlider'
import { TabBody } from '../../components/screen/TabBody'
import { TabScreen } from '../../components/screen/TabScreen'
import { useAppDispatch, useAppSelector } from '../../context/RuntimeProvider'
import { MAX_SENSITIVITY, MAX_SPEED } from '../../domain/effects/settings'
import { effectTuned } from '../../store/features/effects/effectsSlice'
import { selectEffectSettings } from '../../store/features/effects/selectors'
import { EffectCard } from './EffectCard'
import { LavaPreview } from './LavaPreview'
import { LevelMeter } from './LevelMeter'
import { useOffers } from './useOffers'

export function EffectsScreen(): ReactElement {
    const { t } = useTranslation()
    const dispatch = useAppDispatch()
    const offers = useOffers()
    const { lava, music } = useAppSelector(selectEffectSettings)

    return (
        <TabScreen title={t('effects.title')}>
            <TabBody>
                <StatusNotices />
                <EffectCard
                    effect="lava"
                    offers={offers}
                    artwork={
                        <LavaPreview
                            palette={lava.palette}
                            speed={lava.speed}
                        />
                    }
                >
                    <LabelledSlider
                        name={t('effects.speed')}
                        value={lava.speed}
                        min={1}
                        max={MAX_SPEED}
                        describe={String}
                        onChange={(speed) =>
                            dispatch(
                                effectTuned({
                                    effect: 'lava',
                                    change: { speed },
                                }),
                            )
                        }
                    />
                </EffectCard>
                <EffectCard
                    effect="music"
                    offers={offers}
                    artwork={<LevelMeter palette={music.palette} />}
                >
                    <LabelledSlider
                        name={t('effects.sensitivity')}
                        value={music.sensitivity}
                        min={1}
                        max={MAX_SENSITIVITY}
                        describe={String}
                        onChange={(sensitivity) =>
                            dispatch(
                                effectTuned({
                                    effect: 'music',
                                    change: { sensitivity },
                                }),
                            )
                        }
                    />
                </EffectCard>
            </TabBody>
        </TabScreen>
    )
}
