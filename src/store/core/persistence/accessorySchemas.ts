import { isJSON, isString } from 'es-toolkit'
import { lazy, object } from 'yup'
import {
    ACCESSORY_MODELS,
    type AccessoryState,
} from '../../../domain/accessories/accessory'
import type { KnownAccessory } from '../../../domain/accessories/knownAccessories'
import type { Takeover } from '../../../domain/accessories/otherSetups'
import {
    amount,
    flag,
    id,
    ids,
    listOfShape,
    milliseconds,
    recordOf,
    recordOfShape,
    text,
    type ShapeOf,
} from './schemaParts'

const ruleIdentity = { id, createdAt: milliseconds.nullable() }

export const takeoversSchema = recordOfShape({
    bridgeId: text,
    rules: listOfShape(ruleIdentity),
    behaviors: listOfShape({
        id,
        configuration: text.test((json) => isJSON(json)),
    }),
    isSilenced: flag,
} satisfies ShapeOf<Takeover>)

export const cachedAccessoriesSchema = object({
    known: listOfShape({
        id,
        name: text,
        model: text.oneOf(ACCESSORY_MODELS),
        sensorIds: recordOf(isString),
        primaryId: text.nullable(),
        buttonCount: amount,
        canHold: flag,
        absentSince: milliseconds.nullable(),
    } satisfies ShapeOf<KnownAccessory>),
    states: recordOfShape({
        batteryPercent: amount.nullable(),
        isReachable: flag.nullable(),
        isSwitchedOff: flag,
        lastUsedAt: milliseconds.nullable(),
        lastButton: lazy((value) =>
            value === 'dial' ? text : amount.nullable(),
        ),
        seesMotion: flag,
        isOpen: flag.nullable(),
        celsius: amount.nullable(),
        lightLevel: amount.nullable(),
        sensitivity: object({ level: amount, max: amount, isPending: flag })
            .nullable()
            .defined(),
        pausedUntil: milliseconds.nullable(),
    } satisfies ShapeOf<AccessoryState>),
    otherRules: listOfShape({ ...ruleIdentity, accessoryIds: ids }),
})
