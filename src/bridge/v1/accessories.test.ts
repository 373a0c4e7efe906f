import fc from 'fast-check'
import { addressEndingIn } from '../../../dev/fake-bridge/homes/fakeAccessories'
import { accessoriesIn } from './accessories'

const ADDRESS = addressEndingIn('0c:0d')

it('names a tap dial after its primary sensor, and tells that the dial moved last', () => {
    const [reading] = accessoriesIn({
        7: {
            type: 'ZLLRelativeRotary',
            name: 'Sofa dial',
            modelid: 'RDM002',
            uniqueid: `${ADDRESS.toUpperCase()}-01-fc00-0014`,
            capabilities: { primary: true },
            state: { lastupdated: '2027-01-02T10:00:05' },
        },
        8: {
            type: 'ZLLSwitch',
            name: 'Switch 1',
            modelid: 'RDM002',
            uniqueid: `${ADDRESS}-01-fc00`,
            state: { buttonevent: 2002, lastupdated: '2027-01-02T10:00:00' },
        },
    })

    expect(reading).toMatchObject({
        accessory: {
            id: ADDRESS,
            name: 'Sofa dial',
            model: 'tapDial',
            primaryId: '7',
        },
        state: {
            lastButton: 'dial',
            lastUsedAt: Date.parse('2027-01-02T10:00:05Z'),
        },
    })
})

it('lists a switch without a uniqueid, but offers none of its buttons', () => {
    expect(
        accessoriesIn({ 3: { type: 'ZLLSwitch', modelid: 'RWL021' } }),
    ).toMatchObject([{ accessory: { buttonCount: 0 } }])
})

it('lists a motion sensor whatever nonsense its fields hold', () => {
    const junk = fc.jsonValue()
    const sensor = fc.record({
        type: fc.constant('ZLLPresence'),
        name: junk,
        uniqueid: junk,
        capabilities: junk,
        state: fc.oneof(junk, fc.record({ presence: junk, lastupdated: junk })),
        config: fc.oneof(
            junk,
            fc.record({ battery: junk, pending: junk, sensitivity: junk }),
        ),
    })

    fc.assert(
        fc.property(sensor, (fields) => {
            expect(accessoriesIn({ 5: fields })).toHaveLength(1)
        }),
        { seed: 17 },
    )
})
