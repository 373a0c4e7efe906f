import * as SecureStore from 'expo-secure-store'
import { Platform } from 'react-native'
import { secrets } from './secrets'

const mockItems = new Map<string, string>()

jest.mock('expo-secure-store', () => {
    const slot = (key: string, options: { accessGroup?: string }) =>
        [options.accessGroup, key].join()
    return {
        AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
        getItemAsync: jest.fn((key: string, options: object) =>
            Promise.resolve(mockItems.get(slot(key, options)) ?? null),
        ),
        setItemAsync: jest.fn((key: string, value: string, options: object) =>
            mockItems.set(slot(key, options), value),
        ),
        deleteItemAsync: (key: string, options: object) =>
            mockItems.delete(slot(key, options)),
    }
})

const HOME = '001788FFFE000001'
const CABIN = '001788FFFE000002'

beforeEach(() => {
    mockItems.clear()
})

it('keeps a credential for each bridge', async () => {
    await secrets.write(HOME, 'home-key')
    await secrets.write(CABIN, 'cabin-key')

    expect(await secrets.read(HOME)).toBe('home-key')
})

it('reads null after a credential is removed', async () => {
    await secrets.write(HOME, 'home-key')
    await secrets.remove(HOME)

    expect(await secrets.read(HOME)).toBeNull()
})

it('does not pass off a failed read as a missing credential', async () => {
    jest.mocked(SecureStore.getItemAsync).mockRejectedValueOnce(
        new Error('locked'),
    )

    await expect(secrets.read(HOME)).rejects.toThrow('locked')
})

it('lets the iOS widget and a locked iPhone read the credential', async () => {
    await secrets.write(HOME, 'home-key')

    expect(SecureStore.setItemAsync).toHaveBeenLastCalledWith(
        HOME,
        'home-key',
        Platform.OS === 'ios'
            ? {
                  accessGroup: 'group.app.evenglow',
                  keychainAccessible: 'afterFirstUnlockThisDeviceOnly',
              }
            : {},
    )
})
