import { range } from 'es-toolkit'
import type { Stage, Tour } from '../stage'

export const presets: Tour = async (stage) => {
    const { t, page, press, scrollTo, openTab, pairAndImport, shoot } = stage
    await pairAndImport()
    await openTab(t('presets.title'))
    await press('Evening')
    await shoot('presets')

    await press(t('presets.look.lagoon'))
    await shoot('presets-look-target')
    await press('Bedroom')
    await scrollTo(t('presets.looks'))
    await shoot('presets-look')

    await press(t('common.moreFor', { name: 'Evening' }))
    await shoot('preset-menu')
    await press(t('common.delete'))
    await shoot('preset-delete')
    await press(t('common.cancel'))

    await press(t('common.moreFor', { name: 'Evening' }))
    await press(t('common.edit'))
    await press(t('lights.percent', { percent: 55 }))
    await shoot('preset-editor')
    await press(t('common.back'))

    await press(t('presets.new'))
    await press(t('presets.selectAll'))
    await shoot('preset-new')
    await press(t('common.back'))
    await press(t('common.discard'))

    leaveScenesBehind(stage)
    for (const name of ['Evening', 'Party', 'Sunrise']) {
        await press(t('common.moreFor', { name }))
        await press(t('common.delete'))
        await stage.see(t('common.deleteTitle', { name }))
        await press(t('common.delete'))
    }
    await page.getByPlaceholder(t('presets.search')).waitFor()
    await shoot('presets-empty')
    await page.getByPlaceholder(t('presets.search')).fill('relax')
    await press(t('presets.showScenes', { count: 12 }))
    await shoot('presets-search')
}

function leaveScenesBehind({ bridge }: Stage): void {
    for (const number of range(12)) {
        bridge.call('POST', '/scenes', {
            name: `Relax on 14491332${String(number)}`,
            lights: ['1', '5', '8', '12'],
            recycle: true,
        })
    }
}
