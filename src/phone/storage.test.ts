import AsyncStorage from '@react-native-async-storage/async-storage'

import { storage } from './storage'

jest.mock('@react-native-async-storage/async-storage', () =>
    jest.requireActual<object>(
        '@react-native-async-storage/async-storage/jest/async-storage-mock',
    ),
)

it('a failed read rejects, and is not taken for a missing value', async () => {
    jest.mocked(AsyncStorage.getItem).mockRejectedValueOnce(new Error('Locked'))

    await expect(storage.getItem('saved')).rejects.toThrow('Locked')
})
