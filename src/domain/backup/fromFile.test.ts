import { isPlainObject } from 'es-toolkit'
import { aBackup, applying, switchingOff } from '../../test/backup'
import { aGroup, anAlarm, aPreset, aProfile } from '../../test/builders'
import { fromFile } from './fromFile'
import { parseBackup } from './parse'

const read = (text: string) => fromFile(parseBackup(text))
const readWith = (fields: object) =>
    read(JSON.stringify({ ...(JSON.parse(aBackup()) as object), ...fields }))
        .snapshot.userData

describe('a file as other programs save it', () => {
    const clean = aBackup({
        groups: [aGroup({ name: 'Küche' })],
        presets: [aPreset({ name: 'Café 💡' })],
        schedules: [anAlarm({ action: applying('preset') })],
        geoHome: { lat: 52.5, lng: 13.4, radiusM: 200, enabled: true },
        geoProfiles: [aProfile()],
    })
    const withEachObject = (change: (fields: object) => object) =>
        JSON.stringify(JSON.parse(clean), (key, value: unknown) =>
            isPlainObject(value) && key !== 'states' ? change(value) : value,
        )

    it.each([
        ['a byte order mark', `\uFEFF${clean}`],
        [
            'CRLF and tabs',
            JSON.stringify(JSON.parse(clean), null, '\t').replaceAll(
                '\n',
                '\r\n',
            ),
        ],
        [
            'another key order',
            withEachObject((fields) =>
                Object.fromEntries(Object.entries(fields).reverse()),
            ),
        ],
        [
            'unknown keys',
            withEachObject((fields) => ({ ...fields, note: 'mine' })),
        ],
        [
            'an instant spelt another way',
            clean.replace('01T12:00:00.000Z', '01 13:00:00+0100'),
        ],
        ['escaped accents', clean.replace('é', '\\u00e9')],
        ['accents apart from their letters', clean.normalize('NFD')],
        ['spaces around a name', clean.replace('Café 💡', ' Café 💡 ')],
    ])('reads the same with %s', (_, text) => {
        expect(read(text)).toStrictEqual(read(clean))
    })
})

describe('a file with only the required fields', () => {
    const event = {
        id: 'event',
        at: '2027-03-01T20:00:00+01:00',
        action: 'off',
        presetId: null,
        enabled: true,
    }
    const profile = {
        name: 'Evening',
        weekdays: [1],
        startTime: '17:00',
        endTime: '23:00',
        leaveAction: 'off',
    }

    it('targets the lights that an event lists', () => {
        expect(
            readWith({ events: [{ ...event, targetIds: ['2'] }] }).schedules,
        ).toMatchObject([
            { at: '2027-03-01T19:00:00.000Z', action: switchingOff(['2']) },
        ])
    })

    it('targets all lights with an event that lists none', () => {
        expect(
            readWith({ events: [{ ...event, targetIds: [] }] }).schedules,
        ).toMatchObject([{ action: { target: 'all' } }])
    })

    it('enables its profiles, the highest priority first', () => {
        const geoProfiles = [
            { ...profile, id: 'low', priority: 2 },
            { ...profile, id: 'high', priority: 10 },
        ]

        expect(readWith({ geoProfiles }).geoProfiles).toMatchObject([
            { id: 'high', enabled: true, onlyAfterDark: false },
            { id: 'low', enabled: true, onlyAfterDark: false },
        ])
    })
})

describe('references to what is not in the file', () => {
    const { snapshot, danglingCount } = read(
        aBackup({
            presets: [aPreset({ groupId: 'gone' })],
            schedules: [anAlarm({ action: applying('gone') })],
            geoProfiles: [
                aProfile({
                    arrivePresetId: 'constructor',
                    leave: switchingOff([], ['gone']),
                }),
            ],
            widgetSlots: [{ kind: 'group', groupId: '__proto__' }],
        }),
    )

    it('are counted', () => {
        expect(danglingCount).toBe(5)
    })

    it('are dropped', () => {
        expect(snapshot.userData).toMatchObject({
            presets: [{ groupId: null }],
            geoProfiles: [{ arrivePresetId: null, leave: switchingOff([]) }],
            widgetSlots: [],
        })
    })

    it('leave an alarm switched off, with no target lights', () => {
        expect(snapshot.userData.schedules).toEqual([
            anAlarm({ enabled: false, action: switchingOff([]) }),
        ])
    })
})
