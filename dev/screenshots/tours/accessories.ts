import {
    addressEndingIn,
    aFakeSwitch,
    DEMO_DIMMER,
    DEMO_MOTION,
} from '../../fake-bridge/homes/fakeAccessories'
import type { Tour } from '../stage'

export const accessories: Tour = async ({
    t,
    bridge,
    press,
    see,
    scrollTo,
    pair,
    shoot,
    shootDialog,
}) => {
    const others = [
        ['RDM002', 'Sofa dial', { battery: 8 }],
        ['RWL022', 'Study dimmer', {}],
        ['ROM001', 'Table button', { reachable: false }],
        ['RDM001', 'Wall module', { devicemode: 'dualrocker' }],
        ['ZGPSWITCH', 'Workshop tap', {}],
        ['FOHSWITCH', 'Yard switch', {}],
    ] as const
    for (const [index, [modelId, name, config]] of others.entries())
        bridge.addNewSensors(
            aFakeSwitch(
                modelId,
                name,
                addressEndingIn(`0e:0${String(index)}`),
                config,
            ),
        )
    bridge.setContact('door', { name: 'Porch door', isOpen: true, battery: 12 })

    await pair()
    await see(t('accessories.show'))
    await shoot('lights-low-battery')
    await press(t('accessories.show'))
    await press(t('accessories.add'))
    await shoot('accessories-search')

    await press('Hallway dimmer')
    await press(t('accessories.takeOver.button'))
    await shoot('accessory-take-over')
    await press(t('accessories.takeOver.button'))
    await shoot('accessory-room')
    await press('Bedroom')
    await see(t('accessories.does.dims', { room: 'Bedroom' }))
    bridge.pressButton(DEMO_DIMMER.sensorId, 2)
    await see(t('accessories.pressed', { button: t('accessories.button.up') }))
    await shoot('accessory-switch')
    await shootDialog(t('accessories.giveBack.button'), 'accessory-give-back')
    await press(t('accessories.button.on'))
    await see(t('accessories.editor.addStep'))
    await shoot('accessory-switch-editor')
    await shootDialog(t('accessories.gesture.press'), 'accessory-actions')
    await press(t('common.back'))
    await press(t('common.back'))

    await press('Kitchen sensor')
    await press(t('accessories.chooseRoom'))
    await press('Kitchen')
    bridge.walkPast(DEMO_MOTION.sensorId)
    await see(t('accessories.pause.hour'))
    await shoot('accessory-motion')
    await scrollTo(t('accessories.device'))
    await shoot('accessory-device')
    await shootDialog(
        t('accessories.sensitivity.title'),
        'accessory-sensitivity',
    )
    await shootDialog(t('accessories.clear'), 'accessory-clear')
    await shootDialog(t('accessories.remove'), 'accessory-remove')
    await press(t('common.rename'))
    await shoot('accessory-rename')
    await press(t('common.back'))
    await press(t('accessories.edit'))
    await shoot('accessory-motion-editor')
    await press(t('accessories.editor.room'))
    await shootDialog('Hallway', 'accessory-other-room')
    await scrollTo(t('accessories.editor.motionHint'))
    await shoot('accessory-motion-editor-end')
    await press(t('common.back'))
    await press(t('common.back'))

    await scrollTo('Sofa dial')
    await shoot('accessories')
}
