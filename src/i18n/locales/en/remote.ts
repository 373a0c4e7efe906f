export const remote = {
    title: 'Remote access',
    intro: 'Reach your lights from anywhere, through your own router.',
    host: 'Public host or IP',
    test: 'Test',
    testHint:
        'A test from home Wi-Fi can mislead: many routers treat it differently. Test with Wi-Fi off. To end remote access, empty the field and save.',
    verdict: {
        working: 'Working: your bridge answers, encrypted. Save to use it.',
        plainOnly:
            'Your bridge answers, but only without encryption. Forward port 443 if you can, or save to use it as it is.',
        needsPin:
            'Your bridge answers, but was paired without encryption. Pair it again at home first.',
        privateAddress:
            'This address works only inside your home network. Enter your router’s public address, or its dynamic DNS name.',
        newCertificate:
            'What answers has your bridge’s ID, but a new certificate, as it may after an update. Pair again when you are at home, then test once more.',
        busy: 'Something answers there, but is too busy to say what it is. Test again in a moment.',
        otherBridge:
            'Another bridge answers there, not yours. Check the address.',
        notABridge:
            'Something answers there, but not as a bridge. It may be your router, or a bridge that refuses port 80. Check the forwarding.',
        noAnswer: 'No answer. Check the address and the forwarding.',
    },
    failedTitle: 'Save this address anyway?',
    failedYes: 'Save anyway',
    plainTitle: 'Use it without encryption?',
    plainText:
        'Over port 80, the key to your bridge travels in clear. Anyone on the way, such as on public Wi-Fi, could read it and control your lights.',
    plainYes: 'Use unencrypted',
    needsConsent:
        'This address is not in use yet: your bridge was paired without encryption. Save to decide on that.',
    plainInUse:
        'You agreed to use this address without encryption. Once port 443 is forwarded, test and save again.',
}

export const guide = {
    title: 'Remote guide',
    summary: 'Set up your router in four steps',
    step: {
        findBridge: {
            title: 'Find the bridge’s address',
            text: 'On your home network, your bridge is at {{host}}.',
        },
        forward: {
            title: 'Forward port {{port}}',
            text: 'In your router’s settings, look for “Port forwarding”. Forward TCP port {{port}} to {{host}}, port {{port}}.',
        },
        findPublic: {
            title: 'Find your public address',
            text: 'Your router’s status page shows it as the “WAN” or “Internet” IPv4 address.',
        },
        enter: {
            title: 'Enter it in Evenglow',
            text: 'Type it under Remote access, test it with Wi-Fi off, and save. If you chose another outside port, add it after a colon.',
        },
    },
    warning:
        'Port forwarding exposes your bridge to the whole internet. Anyone can see that it is there, and try any flaw in its software. Keep it updated, and remove the forwarding when you no longer need it.',
    help: 'Good to know',
    topic: {
        fixedAddress: {
            title: 'Give the bridge a fixed address',
            text: 'Forwarding breaks if the router gives the bridge another address. Reserve its address in the router’s DHCP settings.',
        },
        dynamicDns: {
            title: 'If your public address changes',
            text: 'Most do, now and then. Turn on dynamic DNS in your router, and enter that host name instead.',
        },
        noForwarding: {
            title: 'If your provider allows no forwarding',
            text: 'With CGNAT or DS-Lite, you share one address with others. Ask for a public IPv4 address, or use a VPN into your home: Evenglow works over it with no set-up.',
        },
        port80: {
            title: 'Port 443 or port 80?',
            text: 'Port 443 is encrypted. Port 80 is not, and only older bridges serve it. Evenglow uses it only if you agree.',
        },
    },
}
