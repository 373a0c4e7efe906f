import type { Files } from '../../src/services/files'

export const browserFiles: Files = {
    share(name, text) {
        const href = URL.createObjectURL(
            new Blob([text], { type: 'application/json' }),
        )
        Object.assign(document.createElement('a'), {
            href,
            download: name,
        }).click()
        return Promise.resolve()
    },
    pick: () =>
        new Promise((resolve) => {
            const input = Object.assign(document.createElement('input'), {
                type: 'file',
            })
            const finish = (): void => {
                resolve(input.files?.[0] ?? null)
            }
            input.addEventListener('change', finish)
            input.addEventListener('cancel', finish)
            input.click()
        }),
}
