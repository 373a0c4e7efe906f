import { isSubset, union, xor } from 'es-toolkit'
import { Fragment, useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { AppButton } from '../../components/controls/AppButton'
import { Checklist } from '../../components/form/Checklist'
import { useMissingItems } from '../../components/form/useMissingItems'
import { Heading } from '../../components/layout/Heading'
import { Panel } from '../../components/layout/Panel'
import { findGroup, type Home } from '../../domain/lights/home'
import type { Light } from '../../domain/lights/light'
import {
    captureLook,
    changeState,
    chooseLights,
    chosenStates,
    type PresetEdit,
} from '../../domain/presets/presetEdit'
import { selectAbsentLights } from '../../store/core/home/selectors'
import { lightsByRoom } from '../../components/light/lightsByRoom'
import { PresetLight } from './PresetLight'

interface Props {
    home: Home
    edit: PresetEdit
    onChange: (edit: PresetEdit) => void
}

export function PresetLights({
    home,
    edit,
    onChange,
}: Readonly<Props>): ReactElement {
    const { t } = useTranslation()
    const [openId, setOpenId] = useState<string | null>(null)
    const sections = lightsByRoom(home, findGroup(home, edit.groupId))
    const offeredIds = sections.flatMap(({ lights }) =>
        lights.map(({ id }) => id),
    )
    const ids = edit.lightIds
    const states = chosenStates(edit)
    const hasAll = ids.length > 0 && isSubset(ids, offeredIds)
    const missing = useMissingItems(selectAbsentLights, ids)

    function choose(chosenIds: string[]): void {
        onChange(chooseLights(edit, chosenIds, home))
    }

    function rowOf(light: Light): ReactElement {
        return (
            <PresetLight
                key={light.id}
                light={light}
                state={states[light.id]}
                isOpen={openId === light.id}
                onToggleChosen={() => {
                    choose(xor(ids, [light.id]))
                }}
                onToggleOpen={() => {
                    setOpenId(openId === light.id ? null : light.id)
                }}
                onChange={(state) => {
                    onChange(changeState(edit, light.id, state))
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
                disabled={ids.length === 0}
                onPress={() => {
                    onChange(captureLook(edit, home))
                }}
            >
                {t('presets.capture')}
            </AppButton>
        </>
    )
}
