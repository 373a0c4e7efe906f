import { useRouter } from 'expo-router'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import type { Selection } from '../../domain/lights/target'
import { AppButton } from '../controls/AppButton'
import { Panel } from '../layout/Panel'
import { Row } from '../layout/Row'
import { Toggle } from '../controls/Toggle'
import { StateControls } from './StateControls'
import { Swatch } from './Swatch'
import { useLiveLights } from './useLiveLights'

interface Props {
    name: string
    icon: string
    /** One light or one group. */
    target: Selection
}

/** The upper part of the screen of a light or a group. */
export function LiveControls({
    name,
    icon,
    target,
}: Readonly<Props>): ReactElement {
    const { t } = useTranslation()
    const router = useRouter()
    const live = useLiveLights(target)
    const params = { lightId: target.lightIds[0], groupId: target.groupIds[0] }

    return (
        <>
            <Panel>
                <Row
                    title={live.description}
                    leading={
                        <Swatch colors={live.colors} icon={icon} size={48} />
                    }
                    controls={
                        <Toggle
                            name={name}
                            value={live.state.on}
                            disabled={live.isReadOnly}
                            onChange={live.switchTo}
                        />
                    }
                />
            </Panel>
            {live.abilities.dims && (
                <Panel padded>
                    <StateControls
                        state={live.state}
                        abilities={live.abilities}
                        disabled={live.isReadOnly}
                        onChange={live.adjust}
                    />
                </Panel>
            )}
            <AppButton
                mode="contained-tonal"
                icon="palette-outline"
                disabled={live.lights.length === 0}
                onPress={() => {
                    router.push({ pathname: '/preset', params })
                }}
            >
                {t('presets.saveAs')}
            </AppButton>
        </>
    )
}
