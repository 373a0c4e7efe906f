export const common = {
    appName: 'Evenglow',
    ok: 'OK',
    cancel: 'Cancel',
    close: 'Close',
    continue: 'Continue',
    done: 'Done',
    back: 'Back',
    save: 'Save',
    edit: 'Edit',
    rename: 'Rename',
    delete: 'Delete',
    deleteNamed: 'Delete {{name}}',
    deleteTitle: 'Delete “{{name}}”?',
    noUndo: 'This cannot be undone.',
    remove: 'Remove',
    removeNamed: 'Remove {{name}}',
    takeBack: 'Take it back',
    retry: 'Retry',
    name: 'Name',
    choose: 'Choose…',
    loading: 'Loading',
    moreFor: 'More for {{name}}',
    openSettings: 'Open settings',
    batterySaver:
        'Battery Saver cuts the widget and the geofence off from the bridge. In Evenglow’s app settings, set Battery to “Unrestricted”.',
    checkFields: 'Not saved. Check the marked fields.',
    stillSaving: 'Still saving. This screen closes when that is done.',
    discard: 'Discard',
    discardTitle: 'Discard changes?',
    discardText: 'Your changes have not been saved.',
    goneTitle: 'No longer there',
    goneText:
        'It has been removed from the bridge. Go back to see what is there now.',
}

export const time = {
    today: 'Today',
    tomorrow: 'Tomorrow',
    yesterday: 'Yesterday',
    everyDay: 'Every day',
    dusk: 'Dusk',
    dawn: 'Dawn',
    // A no-break space keeps each number on one line with its unit.
    seconds: '{{seconds}}\u00a0s',
    minutes: '{{minutes}}\u00a0min',
    hours: '{{hours}}\u00a0h',
    hoursMinutes: '{{hours}}\u00a0h {{minutes}}\u00a0min',
    days: '{{days}}\u00a0days',
}

export const shell = {
    menu: 'Open menu',
    closeMenu: 'Close menu',
    loadTitle: 'Your data has not loaded',
    load: {
        slow: 'Reading it is taking longer than usual. Nothing has been changed.',
        unreadable:
            'The phone’s storage could not be read. Nothing has been changed.',
        damaged: 'The saved data is damaged. It has been left as it is.',
        newer: 'It was saved by a newer Evenglow. Update the app to open it.',
    },
    afresh: 'Start afresh',
    afreshTitle: 'Start with no data?',
    afreshText:
        'You will pair the bridge again, and can then import a backup. The damaged data is set aside on this phone.',
    afreshYes: 'Start with no data',
    crashTitle: 'Something went wrong',
    crashText:
        'Your data is safe, and your schedules keep running on the bridge.',
    restart: 'Restart',
}
