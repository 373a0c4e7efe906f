import { compact } from 'es-toolkit'
import { awayPhase } from '../../src/domain/away/away'
import { dueAt } from '../../src/domain/schedules/schedule'
import {
    findTag,
    isStoredPart,
    tagPrefixFor,
    tagPrefixOf,
} from '../../src/domain/sync/tag'
import { selectZone } from '../../src/store/core/bridgeResources/calendar'
import type { FakeBridge } from '../fake-bridge/fakeBridge'
import type { FaultRun } from './run'

interface Tagged {
    list: string
    tag: string
    /** A scene that no schedule or rule recalls or stores. */
    isUnused: boolean
}

function taggedOn(bridge: FakeBridge): Tagged[] {
    const lists = ['scenes', 'schedules', 'rules', 'sensors'] as const
    return lists.flatMap((list) =>
        Object.values<object>(bridge[list]()).flatMap((resource) => {
            const tag = findTag(JSON.stringify(resource))
            const isUnused =
                'locked' in resource &&
                !resource.locked &&
                !isStoredPart({ tag })
            return tag === null ? [] : { list, tag, isUnused }
        }),
    )
}

export function noTagIsDoubled({ bridge }: FaultRun): string[] {
    return taggedOn(bridge)
        .map(({ list, tag }) => `${tag} is in /${list} twice`)
        .filter((line, index, lines) => lines.indexOf(line) < index)
}

export function noTagIsOrphaned({ app, bridge, clock }: FaultRun): string[] {
    const { presets, schedules, accessorySetups, away } =
        app.state().saved.userData
    const isAwayOver =
        awayPhase(away, selectZone(app.state()), clock.now()) === 'over'
    const coming = compact([
        ...schedules.filter(
            (each) => each.enabled && dueAt(each) > clock.now(),
        ),
        !isAwayOver && away,
    ])
    const hasItem = (tagged: Tagged): boolean =>
        (tagged.isUnused ? presets : [...coming, ...accessorySetups]).some(
            ({ id }) => tagPrefixFor(id) === tagPrefixOf(tagged),
        )
    return taggedOn(bridge)
        .filter((tagged) => !hasItem(tagged))
        .map(({ list, tag }) => `${tag} is in /${list}, but no item needs it`)
}
