import AsyncStorage from '@react-native-async-storage/async-storage'

import { storage } from './storage'

jest.mock('@react-native-async-storage/async-storage', () =>
    jest.requireActual<object>(
        '@react-native-async-storage/async-storage/jest/async-storage-mock',
    ),
)

test('a saved value is read back', async () => {
    await storage.setItem('saved', '{"name":"Küche"}')

    expect(await storage.getItem('saved')).toBe('{"name":"Küche"}')
})

test('a value never saved is null', async () => {
    expect(await storage.getItem('unknown')).toBeNull()
})

test('a failed read rejects, and is not taken for a missing value', async () => {
    jest.mocked(AsyncStorage.getItem).mockRejectedValueOnce(new Error('Locked'))

    await expect(storage.getItem('saved')).rejects.toThrow('Locked')
})
