import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake'

import { keepAwake } from './keepAwake'

jest.mock('expo-keep-awake')

const activate = jest.mocked(activateKeepAwakeAsync).mockResolvedValue()
const deactivate = jest.mocked(deactivateKeepAwake).mockResolvedValue()

it('a release ends the hold of the same tag', async () => {
    await keepAwake.hold()
    await keepAwake.release()

    expect(activate.mock.calls).toEqual([[expect.any(String)]])
    expect(deactivate.mock.calls).toEqual(activate.mock.calls)
})

it('neither call rejects when Android has no activity', async () => {
    activate.mockRejectedValueOnce(new Error('No activity'))
    deactivate.mockRejectedValueOnce(new Error('No activity'))

    await expect(keepAwake.hold()).resolves.toBeUndefined()
    await expect(keepAwake.release()).resolves.toBeUndefined()
})
