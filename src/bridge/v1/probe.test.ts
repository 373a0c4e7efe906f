import { readIdentity } from './probe'

const ID = '020000FFFE0A0B0C'

it('reads an id alike in either letter case', () => {
    const config = { bridgeid: ID.toLowerCase(), apiversion: '1.72.0' }

    expect(readIdentity(config)?.id).toBe(ID)
})

it('makes the id from the MAC address on early firmware', () => {
    const config = { mac: '02:00:00:0a:0b:0c', apiversion: '1.3.0' }

    expect(readIdentity(config)?.id).toBe(ID)
})

it('names a nameless bridge by its id', () => {
    const config = { bridgeid: ID, apiversion: '1.72.0', name: ' ' }

    expect(readIdentity(config)?.name).toBe(ID)
})

it.each([
    {},
    { name: 'Printer', mac: '02:00:00:0a:0b:0c' },
    { bridgeid: 'unknown', apiversion: '1.72.0' },
])('takes %j for no bridge', (config) => {
    expect(readIdentity(config)).toBeNull()
})
