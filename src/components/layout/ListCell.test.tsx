import { FlashList } from '@shopify/flash-list'
import { render, screen } from '@testing-library/react-native'
import { Text } from 'react-native'
import { ListCell } from './ListCell'

function listOf(names: string[]) {
    return (
        <FlashList
            data={names}
            CellRendererComponent={ListCell}
            renderItem={({ item }) => <Text>{item}</Text>}
        />
    )
}

it('survives the late size of a row that has left the list', async () => {
    await render(listOf(['Kitchen', 'Counter', 'Table']))
    const [lastCell] = screen.container.queryAll(
        ({ props }) => props.index === 2,
    )
    const reportSize = lastCell?.props.onLayout as (event: object) => void

    await screen.rerender(listOf(['Kitchen']))

    expect(() => {
        reportSize({ nativeEvent: { layout: { width: 320, height: 96 } } })
    }).not.toThrow()
})
