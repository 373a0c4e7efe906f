import { useRouter } from 'expo-router'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import type { Selection } from '../../domain/lights/target'
import { AppButton } from '../controls/AppButton'

interface Props {
    /** One light or one group. */
    target: Selection
    mode?: 'contained-tonal'
}

export function SaveAsPresetButton({
    target,
    mode,
}: Readonly<Props>): ReactElement {
    const { t } = useTranslation()
    const router = useRouter()
    const params = { lightId: target.lightIds[0], groupId: target.groupIds[0] }

    return (
        <AppButton
            mode={mode}
            icon="plus"
            onPress={() => {
                router.push({ pathname: '/preset', params })
            }}
        >
            {t('presets.saveAs')}
        </AppButton>
    )
}
