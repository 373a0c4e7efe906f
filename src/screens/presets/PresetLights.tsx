import { isSubset, union, xor } from 'es-toolkit'
import { Fragment, useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { AppButton } from '../../components/controls/AppButton'
import { Checklist } from '../../components/form/Checklist'
import { useMissingItems } from '../../components/form/useMissingItems'
import { Heading } from '../../components/layout/Heading'
import { Panel } from '../../components/layout/Panel'
import type { Group } from '../../domain/lights/group'
import type { Light, LightState } from '../../domain/lights/light'
import type { Home } from '../../domain/lights/target'
import { selectAbsentLights } from '../../store/core/home/selectors'
import { chooseLights, lightsByRoom, type LightEntry } from './lightEntries'
import { PresetLight } from './PresetLight'

interface Props {
    home: Home
    /** With a group, only its lights are offered. */
    group?: Group
    entries: LightEntry[]
    onChange: (entries: LightEntry[]) => void
}

export function PresetLights({
    home,
    group,
    entries,
    onChange,
}: Readonly<Props>): ReactElement {
    const { t } = useTranslation()
    const [openId, setOpenId] = useState<string | null>(null)
    const sections = lightsByRoom(home, group)
    const offeredIds = sections.flatMap(({ lights }) =>
        lights.map(({ id }) => id),
    )
    const ids = entries.map(({ id }) => id)
    const hasAll = ids.length > 0 && isSubset(ids, offeredIds)
    const missing = useMissingItems(selectAbsentLights, ids)

    function choose(chosenIds: string[]): void {
        onChange(chooseLights(chosenIds, entries, home.lights))
    }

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

    function rowOf(light: Light): ReactElement {
        return (
            <PresetLight
                key={light.id}
                light={light}
                state={entries.find(({ id }) => id === light.id)?.state}
                isOpen={openId === light.id}
                onToggleChosen={() => {
                    choose(xor(ids, [light.id]))
                }}
                onToggleOpen={() => {
                    setOpenId(openId === light.id ? null : light.id)
                }}
                onChange={(state) => {
                    changeState(light.id, state)
                }}
            />
        )
    }

    return (
        <>
            <Panel>
                <Checklist
                    items={[{ id: 'all', name: t('presets.selectAll') }]}
                    value={hasAll ? ['all'] : []}
                    onChange={() => {
                        choose(hasAll ? [] : union(ids, offeredIds))
                    }}
                />
            </Panel>
            {missing.length > 0 && (
                <Panel>
                    <Checklist items={missing} value={ids} onChange={choose} />
                </Panel>
            )}
            {sections.map(({ room, lights }) => (
                <Fragment key={room?.id ?? 'no-room'}>
                    {sections.length > 1 && (
                        <Heading>{room?.name ?? t('lights.noRoom')}</Heading>
                    )}
                    <Panel>{lights.map(rowOf)}</Panel>
                </Fragment>
            ))}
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
