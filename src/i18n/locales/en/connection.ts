export const connection = {
    badge: {
        connecting: 'Connecting',
        local: 'Local',
        remote: 'Remote',
        outdated: 'Outdated',
        restarting: 'Updating',
        offline: 'Offline',
    },
    badgeName: 'Connection: {{state}}',
    about: {
        connecting:
            'Evenglow is trying the bridge’s address at home, then your remote host if you have set one.',
        local: 'You are connected straight to the bridge, on your home network.',
        remote: 'You are connected through your router, over the internet. At home, Evenglow goes back to Local by itself.',
        offline:
            'The bridge answers neither at home nor by remote access. Join your home Wi-Fi, or set up remote access. Schedules still run on the bridge.',
        outdated:
            'The bridge is not reporting its lights, so you are seeing them as they last were. Evenglow keeps trying. If this lasts, restart the bridge.',
        restarting:
            'The bridge is restarting to finish its update. This takes a few minutes, and Evenglow reconnects by itself.',
        revoked:
            'The bridge no longer knows this phone. Pair again: your presets and schedules are kept.',
        newCertificate:
            'Your bridge shows a new certificate, as it may after an update. Pair again when you are at home: everything is kept.',
    },
    offline:
        'The bridge cannot be reached. You are seeing the lights as they last were.',
    find: 'Find my bridge',
    enterAddress: 'Enter address',
    addressHelp:
        'Your bridge was last at {{address}}. Your router’s list of devices shows its address now. You need not pair again.',
    notFound:
        'Your bridge was not found. Check that it has power, and that this phone is on your home Wi-Fi.',
    clock: {
        fast: 'The bridge’s clock is {{span}} ahead of this phone’s, so alarms and events fire that much early. The bridge sets its clock from the internet.',
        slow: 'The bridge’s clock is {{span}} behind this phone’s, so alarms and events fire that much late. The bridge sets its clock from the internet.',
        wrongDate:
            'The bridge has the wrong date, so alarms and events may not fire on time. Connect it to the internet, and it sets its clock.',
    },
    reset: {
        suspected:
            'All your lights or all your rooms are missing from the bridge. Was it reset?',
        no: 'No',
        setUp: 'Set up again',
    },
    pairAgain: 'Pair again',
}

export const setup = {
    welcome: 'Welcome to Evenglow',
    promise: 'Your Hue lights, with no account and no cloud.',
    again: 'Pairing the same bridge again keeps everything.',
    bridges: 'Choose your bridge',
    searching: 'Searching your network…',
    searchAgain: 'Search again',
    noneFound:
        'No bridge found. Check that this phone is on the same Wi-Fi as the bridge, or enter its address below.',
    localNetwork: 'Evenglow also needs Local Network access.',
    manual: 'Or enter its address',
    address: 'Bridge address',
    connect: 'Connect',
    pressButton: 'Press the link button on the bridge',
    whichButton: 'It is the large round button on top of “{{name}}”.',
    secondsLeft: '{{seconds}} s left',
    anotherTitle: 'Change to another bridge?',
    anotherText:
        'After you press its link button, you see what would move there. Nothing changes until you confirm that.',
}
