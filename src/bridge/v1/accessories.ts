import { clamp, compact, groupBy, isBoolean, keyBy } from 'es-toolkit'
import {
    RADIO_ADDRESS,
    UNKNOWN_ACCESSORY_STATE,
    type Accessory,
    type AccessoryReading,
    type AccessoryState,
    type SensorRole,
} from '../../domain/accessories/accessory'
import { buttonOfCode } from '../../domain/accessories/buttonEvents'
import {
    motionTags,
    NOT_PAUSED,
} from '../../domain/accessories/motionResources'
import { MINUTE } from '../../domain/time/time'
import type { V1Client } from './client'
import {
    fieldsOf,
    instantOf,
    listOf,
    mapResources,
    numberOf,
    textOf,
    type Fields,
} from './wire'

const ROLE_BY_TYPE = new Map<unknown, SensorRole>([
    ['ZLLSwitch', 'switch'],
    ['ZGPSwitch', 'switch'],
    ['ZLLRelativeRotary', 'dial'],
    ['ZLLPresence', 'presence'],
    ['ZLLLightLevel', 'lightLevel'],
    ['ZLLTemperature', 'temperature'],
])

type Hardware = Pick<Accessory, 'model' | 'buttonCount' | 'canHold'>

const SWITCHES: [modelIds: unknown[], Hardware][] = [
    [['RWL020', 'RWL021'], { model: 'dimmer', buttonCount: 4, canHold: true }],
    [['RWL022'], { model: 'dimmer2021', buttonCount: 4, canHold: true }],
    [
        ['ROM001', 'RDM003', 'RDM005'],
        { model: 'smartButton', buttonCount: 1, canHold: true },
    ],
    [['RDM002'], { model: 'tapDial', buttonCount: 4, canHold: true }],
    [
        ['RDM001', 'RDM004'],
        { model: 'wallModule', buttonCount: 2, canHold: true },
    ],
    [['ZGPSWITCH'], { model: 'tap', buttonCount: 4, canHold: false }],
    [['FOHSWITCH'], { model: 'friendsOfHue', buttonCount: 6, canHold: false }],
]

const UNKNOWN_HARDWARE: Hardware = {
    model: 'other',
    buttonCount: 0,
    canHold: false,
}

interface ListedSensor {
    id: string
    role: SensorRole
    fields: Fields
    state: Fields
    config: Fields
}

type Sensors = Partial<Record<SensorRole, ListedSensor>>

export async function readAccessories(
    client: V1Client,
): Promise<AccessoryReading[]> {
    return accessoriesIn(await client.get('/sensors'))
}

/** Joins the sensors of a `/sensors` reply that belong to one accessory. */
export function accessoriesIn(reply: Fields): AccessoryReading[] {
    const listed = mapResources(reply, (id, fields) => {
        const role = ROLE_BY_TYPE.get(fields.type)
        return (
            role && {
                id,
                role,
                fields,
                state: fieldsOf(fields.state),
                config: fieldsOf(fields.config),
            }
        )
    })

    return Object.entries(groupBy(compact(listed), addressOf)).flatMap(
        ([id, all]) => {
            const sensors: Sensors = keyBy(all, ({ role }) => role)
            const main = sensors.switch ?? sensors.presence ?? sensors.dial
            if (!main) return []
            const primary =
                all.find(
                    ({ fields }) =>
                        fieldsOf(fields.capabilities).primary === true,
                ) ?? main
            const accessory: Accessory = {
                id,
                name: textOf(primary.fields.name) ?? `#${primary.id}`,
                // Without an address, a set-up could end up on the next sensor with this number.
                ...(RADIO_ADDRESS.test(id)
                    ? hardwareOf(main)
                    : UNKNOWN_HARDWARE),
                sensorIds: Object.fromEntries(
                    all.map((each) => [each.role, each.id]),
                ),
                primaryId: primary.id,
            }
            const state: AccessoryState = {
                ...UNKNOWN_ACCESSORY_STATE,
                ...readHealth({ ...primary.config, ...main.config }),
                ...readLastUse(accessory, main, sensors.dial),
                ...readMeasurements(sensors),
                pausedUntil: readPause(id, reply),
            }
            return [{ accessory, state }]
        },
    )
}

function addressOf({ id, fields }: ListedSensor): string {
    const [address = ''] = (textOf(fields.uniqueid) ?? '')
        .toLowerCase()
        .split('-')
    return RADIO_ADDRESS.test(address) ? address : `#${id}`
}

function hardwareOf({ role, fields, config }: ListedSensor): Hardware {
    if (role === 'presence') return { ...UNKNOWN_HARDWARE, model: 'motion' }
    const [, hardware] =
        SWITCHES.find(([modelIds]) => modelIds.includes(fields.modelid)) ?? []
    if (role !== 'switch' || !hardware) return UNKNOWN_HARDWARE
    if (hardware.model !== 'wallModule') return hardware
    const mode = textOf(config.devicemode) ?? ''
    return {
        ...hardware,
        buttonCount: mode.startsWith('dual') ? 2 : 1,
        canHold: mode.endsWith('pushbutton'),
    }
}

function readHealth({
    battery,
    reachable,
    on,
}: Fields): Partial<AccessoryState> {
    const percent = numberOf(battery)
    return {
        batteryPercent: percent === null ? null : clamp(percent, 0, 100),
        isReachable: isBoolean(reachable) ? reachable : null,
        isSwitchedOff: on === false,
    }
}

function readLastUse(
    { model, buttonCount }: Accessory,
    { state }: ListedSensor,
    dial?: ListedSensor,
): Partial<AccessoryState> {
    const lastUsedAt = instantOf(state.lastupdated)
    const turnedAt = instantOf(dial?.state.lastupdated) ?? 0
    if (turnedAt > (lastUsedAt ?? 0))
        return { lastUsedAt: turnedAt, lastButton: 'dial' }
    const button = buttonOfCode(model, numberOf(state.buttonevent) ?? 0)
    return {
        lastUsedAt,
        lastButton: button !== null && button < buttonCount ? button : null,
    }
}

function readMeasurements({
    presence,
    lightLevel,
    temperature,
}: Sensors): Partial<AccessoryState> {
    const hundredths = numberOf(temperature?.state.temperature)
    const level = numberOf(presence?.config.sensitivity)
    const max = numberOf(presence?.config.sensitivitymax) ?? 0
    const isPending = listOf(presence?.config.pending).includes('sensitivity')
    return {
        seesMotion: presence?.state.presence === true,
        celsius: hundredths === null ? null : hundredths / 100,
        lightLevel: numberOf(lightLevel?.state.lightlevel),
        sensitivity:
            level === null || max <= 0 ? null : { level, max, isPending },
    }
}

function readPause(accessoryId: string, reply: Fields): number | null {
    const { pause } = motionTags(accessoryId)
    const sensor = Object.values(reply)
        .map(fieldsOf)
        .find(({ uniqueid }) => uniqueid === pause)
    const minute = numberOf(fieldsOf(sensor?.state).status) ?? NOT_PAUSED
    return minute === NOT_PAUSED ? null : minute * MINUTE
}
