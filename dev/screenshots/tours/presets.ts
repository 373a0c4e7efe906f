import { range } from 'es-toolkit'
import type { Stage, Tour } from '../stage'

export const presets: Tour = async (stage) => {
    const { t, page, press, scrollTo, openTab, pairAndImport, shoot } = stage
    await pairAndImport()
    await openTab(t('presets.title'))
    await press('Evening')
    await press(t('common.moreFor', { name: 'Film night' }))
    await shoot('scene-menu')
    await press(t('presets.pin'))
    await shoot('presets')
    await sceneEdits(stage)

    await press(t('common.moreFor', { name: 'Cooking' }))
    await press(t('presets.hide'))
    await press(t('presets.showHidden', { count: 1 }))
    await scrollTo('Kitchen')
    await shoot('presets-hidden')

    await page.getByPlaceholder(t('presets.search')).fill('evening')
    await press(t('common.moreFor', { name: 'Evening' }))
    await press(t('common.delete'))
    await shoot('preset-delete')
    await press(t('common.cancel'))

    await press(t('common.moreFor', { name: 'Evening' }))
    await press(t('common.edit'))
    await press(t('lights.percent', { percent: 55 }))
    await shoot('preset-editor')
    await stage.shootDialog(t('presets.target'), 'preset-target')
    await press(t('common.back'))

    leaveScenesBehind(stage)
    await press(t('presets.new'))
    await stage.fill(t('common.name'), 'Relaxed home')
    await press(t('presets.selectAll'))
    await shoot('preset-new')
    await press(t('common.save'))

    await page.getByPlaceholder(t('presets.search')).fill('relax')
    await press(t('presets.showScenes', { count: 12 }))
    await shoot('presets-search')
}

async function sceneEdits({
    t,
    press,
    fill,
    shootDialog,
}: Stage): Promise<void> {
    const menu = t('common.moreFor', { name: 'Film night' })
    await press(menu)
    await shootDialog(t('common.delete'), 'scene-delete')

    await press(menu)
    await press(t('common.rename'))
    await fill(t('common.name'), 'Cinema')
    await shootDialog(t('common.save'), 'scene-rename')
    await press(t('common.back'))
    await press(t('common.discard'))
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
