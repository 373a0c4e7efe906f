import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Divider } from 'react-native-paper'
import { useAppSelector } from '../../context/RuntimeProvider'
import { GUTTER } from '../../context/theme'
import type { Selection, Target } from '../../domain/lights/target'
import { useDisclosure } from '../../hooks/useDisclosure'
import {
    selectAbsentGroups,
    selectAbsentLights,
    selectLayout,
} from '../../store/core/home/selectors'
import { AppDialog } from '../controls/AppDialog'
import { describeTarget } from '../light/describe'
import { roomsFirst } from '../light/roomsFirst'
import { ButtonField } from './ButtonField'
import { Checklist } from './Checklist'
import { lightItems } from './choices'
import type { Field } from './useField'
import { useLastValue } from './useLastValue'
import { useMissingItems } from './useMissingItems'

export const NO_LIGHTS: Selection = { lightIds: [], groupIds: [] }

/** Chooses all lights, or some groups and lights. */
export function TargetField({
    value,
    errorCode,
    onChange,
}: Readonly<Field<Target>>): ReactElement {
    const { t } = useTranslation()
    const dialog = useDisclosure()
    const layout = useAppSelector(selectLayout)
    const selection = value === 'all' ? NO_LIGHTS : value
    const lastSelection =
        useLastValue(value === 'all' ? null : value) ?? NO_LIGHTS
    const missingGroups = useMissingItems(
        selectAbsentGroups,
        selection.groupIds,
    )
    const missingLights = useMissingItems(
        selectAbsentLights,
        selection.lightIds,
    )

    return (
        <>
            <ButtonField
                label={t('lights.title')}
                text={describeTarget(value, layout, t)}
                errorCode={errorCode}
                onPress={dialog.open}
            />
            {dialog.isOpen && (
                <AppDialog
                    title={t('lights.title')}
                    dismissLabel={t('common.done')}
                    onDismiss={dialog.close}
                >
                    <View style={styles.lists}>
                        <Checklist
                            items={[{ id: 'all', name: t('action.allLights') }]}
                            value={value === 'all' ? ['all'] : []}
                            onChange={() => {
                                onChange(
                                    value === 'all' ? lastSelection : 'all',
                                )
                            }}
                        />
                        <Divider />
                        <Checklist
                            items={[
                                ...missingGroups,
                                ...roomsFirst(layout.groups),
                            ]}
                            value={selection.groupIds}
                            onChange={(groupIds) => {
                                onChange({ ...selection, groupIds })
                            }}
                        />
                        <Divider />
                        <Checklist
                            items={[...missingLights, ...lightItems(layout)]}
                            value={selection.lightIds}
                            onChange={(lightIds) => {
                                onChange({ ...selection, lightIds })
                            }}
                        />
                    </View>
                </AppDialog>
            )}
        </>
    )
}

const styles = StyleSheet.create({
    lists: { marginHorizontal: -GUTTER },
})
