import { createFakeWidget } from './widget'

it('shows the content as it is after the press', async () => {
    const widget = createFakeWidget()
    const content = jest.fn()
    const press = async (key: string) => {
        await Promise.resolve()
        content.mockResolvedValue({ failure: `${key} failed` })
    }
    widget.register({ content, press })

    await widget.tap('allOff')

    expect(widget.shown()?.failure).toBe('allOff failed')
})

it('refuses a tap when the app has registered no handler', async () => {
    await expect(createFakeWidget().tap('allOff')).rejects.toThrow(
        'No widget handler',
    )
})
