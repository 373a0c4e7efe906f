import { hasApi } from './bridge'

it.each([
    ['1.9.0', false],
    ['1.14.9', false],
    ['1.15.0', true],
    ['1.100.0', true],
    ['2.0.0', true],
])('counts API %s as 1.15 or later: %s', (apiVersion, expected) => {
    const bridge = { id: '', name: '', modelId: '', apiVersion }

    expect(hasApi(bridge, 15)).toBe(expected)
})
