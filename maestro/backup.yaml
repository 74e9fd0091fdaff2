# Not yet run on a device. Android only. The pickers are the system's, so a person chooses the
# directory, and later the file.
appId: app.clerestory.guide
---
- launchApp:
    clearState: true
- runFlow: subflows/start-visit.yaml
- tapOn: Save visit
- assertVisible: Badge earned.*
- launchApp
- tapOn: Settings
- tapOn: Export a backup.*
- tapOn: Create backup
- tapOn: Save to folder
- extendedWaitUntil:
    visible: Backup saved
    timeout: 60000

- launchApp:
    clearState: true
- tapOn: Settings
- tapOn: Import a backup.*
- tapOn: Choose a file
- extendedWaitUntil:
    visible: Ready to import
    timeout: 60000
- tapOn:
    text: Import
    below: Ready to import
- tapOn: Done
- tapOn: Sites
- assertVisible: Affleck House,.*visited.*
