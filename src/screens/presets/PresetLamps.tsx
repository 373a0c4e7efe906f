import { xor } from 'es-toolkit'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { AppButton } from '../../components/AppButton'
import { Panel } from '../../components/layout/Panel'
import type { Group } from '../../domain/group'
import { pickLights, type LightState } from '../../domain/light'
import type { Home } from '../../domain/target'
import { chooseLamps, type LampEntry } from './lampEntries'
import { PresetLamp } from './PresetLamp'

interface Props {
    home: Home
    /** With a group, only its lamps are offered. */
    group?: Group
    entries: LampEntry[]
    onChange: (entries: LampEntry[]) => void
}

export function PresetLamps({
    home,
    group,
    entries,
    onChange,
}: Readonly<Props>): ReactElement {
    const { t } = useTranslation()
    const [openId, setOpenId] = useState<string | null>(null)
    const offered = group
        ? pickLights(home.lights, group.lightIds)
        : Object.values(home.lights)
    const ids = entries.map(({ id }) => id)

    function changeState(id: string, state: LightState): void {
        onChange(
            entries.map((entry) => (entry.id === id ? { id, state } : entry)),
        )
    }

    function captureAll(): void {
        onChange(
            entries.map(({ id, state }) => ({
                id,
                state: home.lights[id]?.state ?? state,
            })),
        )
    }

    return (
        <>
            <Panel>
                {offered.map((light) => (
                    <PresetLamp
                        key={light.id}
                        light={light}
                        state={entries.find(({ id }) => id === light.id)?.state}
                        isOpen={openId === light.id}
                        onToggleChosen={() => {
                            onChange(
                                chooseLamps(
                                    xor(ids, [light.id]),
                                    entries,
                                    home.lights,
                                ),
                            )
                        }}
                        onToggleOpen={() => {
                            setOpenId(openId === light.id ? null : light.id)
                        }}
                        onChange={(state) => {
                            changeState(light.id, state)
                        }}
                    />
                ))}
            </Panel>
            <AppButton
                icon="camera-iris"
                disabled={entries.length === 0}
                onPress={captureAll}
            >
                {t('presets.capture')}
            </AppButton>
        </>
    )
}
