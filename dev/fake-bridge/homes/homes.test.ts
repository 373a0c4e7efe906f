import { createFakeBridge } from '../fakeBridge'
import { aFakeLight, demoHome, largeHome, parseHome } from '.'

const ODD_LIGHTS = {
    first_light: {
        name: 'Old',
        type: 'Extended color light',
        state: { on: true, bri: 0, ct: 0, xy: [0, 0], colormode: 'hs' },
        pointsymbol: { 1: 'none' },
    },
}

it('a /lights reply is served with its oddities', () => {
    const bridge = createFakeBridge({ home: parseHome(ODD_LIGHTS) })
    expect(bridge.call('GET', '/lights')).toEqual(ODD_LIGHTS)
})

it('a file with a BOM and CRLF reads like a clean one', () => {
    const saved = `\uFEFF${JSON.stringify(ODD_LIGHTS)}\r\n`
    expect(parseHome(saved)).toEqual(parseHome(ODD_LIGHTS))
})

it('a captured full state is served as it was', () => {
    const clock = { now: () => 0, delay: () => Promise.resolve() }
    const original = createFakeBridge({
        clock,
        name: 'Attic',
        apiVersion: '1.33.0',
        timeZone: 'Asia/Tokyo',
    })
    const capture = original.call('GET', '')
    expect(
        createFakeBridge({ clock, home: parseHome(capture) }).call('GET', ''),
    ).toEqual(capture)
})

it.each([
    ['<html>', 'not valid JSON'],
    ['[{"error":{"type":1}}]', 'neither'],
    ['{"name":"evenglow"}', 'neither'],
    ['{"lights":{},"groups":[1]}', '"groups" must be objects'],
])('the file %s is refused with "%s"', (file, message) => {
    expect(() => parseHome(file)).toThrow(message)
})

it('a bridge leaves the home that it was given untouched', () => {
    const home = demoHome()
    createFakeBridge({ home }).call('PUT', '/groups/1', { name: 'Den' })
    expect(home).toEqual(demoHome())
})

it('in a large home, each light is in exactly one room', () => {
    const { lights, groups } = largeHome(150)
    expect(Object.values(groups).flatMap((room) => room.lights)).toEqual(
        Object.keys(lights),
    )
})

it('in a large home, no two lights share a uniqueid', () => {
    const ids = Object.values(largeHome(150).lights).map(
        ({ uniqueid }) => uniqueid,
    )
    expect(new Set(ids).size).toBe(150)
})

it('a light given a colour is in that colour mode', () => {
    expect(aFakeLight('color', 'Red', { xy: [0.6, 0.3] }).state.colormode).toBe(
        'xy',
    )
})
