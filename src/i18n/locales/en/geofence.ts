export const geofence = {
    title: 'Geofence',
    enable: 'Follow me home',
    enableHint: 'Lights change as you arrive and leave',
    noHome: 'Start at home, and tell Evenglow where that is.',
    homeSet: 'Your home is set',
    homeSetHint: 'You count as at home within {{metres}}\u00a0m of it.',
    homeIsHere: 'Home is now where you are.',
    useCurrent: 'Use current location',
    moveTitle: 'Move home here?',
    moveText:
        'The place where you are now replaces the saved one. If the bridge has a location for dusk and dawn, it gets the new one too.',
    moveYes: 'Move home',
    sunLocationPending:
        'Dusk and dawn follow the old location until the bridge has received this one.',
    radius: 'Radius',
    metres: '{{metres}} m',
    askTitle: 'Allow location all the time',
    askText:
        'To notice you arriving and leaving while it is closed, Evenglow needs your precise location “always”. Your phone may ask twice. Your location stays on this phone.',
    access: {
        undecided:
            'The geofence is off until you allow location access. Switch it on to be asked.',
        foregroundOnly:
            'The geofence is off: location is allowed only while the app is open. Choose “Always” in the settings.',
        denied: 'The geofence is off: location access is denied. Choose “Always” in the settings.',
        approximate:
            'The geofence is off: an approximate location is too coarse. Allow precise location in the settings.',
        switchedOff:
            'The geofence is off: location is switched off on this phone.',
        unavailable:
            'The geofence is off: the phone could not start watching it. Check its location settings, then switch the geofence on again.',
    },
    needsRemote:
        'The geofence usually reaches beyond your Wi-Fi, where only remote access reaches the bridge.',
    setUpRemote: 'Set up remote access',
    profiles: 'Profiles',
    noProfiles:
        'A profile says what happens on which days and at which hours. Tap + to add one.',
    order: 'Where several profiles match, the highest in the list wins.',
    moveUp: 'Move {{name}} up',
    allDay: 'All day',
    whenDark: '{{hours}}, after dark',
    does: {
        arrive: 'On arriving: {{action}}',
        leave: 'On leaving: {{action}}',
    },
    test: 'Try it',
    simulate: {
        arrive: 'Simulate arrive',
        leave: 'Simulate leave',
    },
    activity: 'Recent activity',
    noActivity:
        'Your last 50 arrivals and departures will appear here. They stay on this phone.',
    crossed: {
        arrive: 'You arrived {{day}} at {{time}}',
        leave: 'You left {{day}} at {{time}}',
    },
    outcome: {
        applied: 'The profile “{{profile}}” applied “{{preset}}”.',
        switchedOff: 'The profile “{{profile}}” switched the lights off.',
        nothingToDo: 'The profile “{{profile}}” left the lights as they were.',
        noProfile: 'No profile matched, so nothing changed.',
        tooSoon:
            'Nothing changed, since you had arrived or left less than 2 minutes before.',
        drift: 'Nothing changed, since the phone was still on your home Wi-Fi.',
        missed: 'Nothing changed, since the phone noticed it too late.',
        unconfirmed:
            'The profile “{{profile}}” sent its change, but the bridge did not confirm it.',
        unreachable: 'The bridge could not be reached.',
    },
    profile: {
        new: 'New profile',
        edit: 'Edit profile',
        delete: 'Delete profile',
        when: 'When',
        from: 'From',
        until: 'Until',
        allDayHint: 'With both times the same, it applies all day.',
        overnightHint: 'It runs past midnight, into the next day.',
        afterDark: 'Only after dark',
        afterDarkHint: 'From sunset to sunrise at your home’s location',
        onArrive: 'On arriving',
        onLeave: 'On leaving',
    },
}
