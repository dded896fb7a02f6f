<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="app_name">Sorrel</string>
    <string name="retry">Retry</string>
    <string name="discard">Discard</string>
    <string name="discard_title">Discard %1$s?</string>
    <string name="discard_message">It won\'t be in your log.</string>
    <string name="storage_failed">Your watch couldn\'t store that. Free up some space, and keep Sorrel open until it syncs.</string>

    <string name="pairing_instructions">Enter this on your phone, in Sorrel\'s Settings › Connected devices › Sorrel on your watch.</string>
    <string name="pairing_offline">We can\'t reach Sorrel. Your code will appear once your watch is online.</string>
    <plurals name="held_entries">
        <item quantity="one">%1$d unsent entry will sync when you pair the same account again.</item>
        <item quantity="other">%1$d unsent entries will sync when you pair the same account again.</item>
    </plurals>

    <string name="today">Today</string>
    <string name="today_unavailable">Connect to load today and save its steps. What you logged is safe on this watch.</string>
    <string name="offline">Offline. You can keep logging.</string>
    <string name="pending_entries">%1$d waiting to sync</string>
    <string name="entry_rejected">Not saved: %1$s</string>
    <string name="steps">Steps</string>
    <string name="steps_enable">Count steps on this watch</string>
    <string name="steps_denied">Allow physical activity in Settings</string>
    <string name="habits">Habits</string>
    <string name="no_habits">No habits today.</string>
    <string name="rest_day">Rest day. Nothing is planned.</string>
    <string name="paused">Your plan is paused.</string>

    <string name="workout_start">Start workout</string>
    <string name="workout_done">Done today: %1$s</string>
    <string name="workout_save">Save workout</string>
    <string name="workout_finish_early">Finish now</string>
    <string name="set_position">Set %1$d of %2$d</string>
    <string name="set_position_per_side">Set %1$d of %2$d, each side</string>
    <string name="set_complete">Log set</string>
    <string name="set_skip">Skip set</string>
    <plurals name="logged_sets">
        <item quantity="one">%1$d set logged</item>
        <item quantity="other">%1$d sets logged</item>
    </plurals>
    <string name="reps">reps</string>
    <string name="seconds">seconds</string>
    <string name="decrease">Decrease %1$s</string>
    <string name="increase">Increase %1$s</string>
    <string name="rest_next">Next: %1$s</string>
    <string name="rest_skip">Skip rest</string>
    <string name="timer_start">Start timer</string>
    <string name="timer_stop">Stop timer</string>
</resources>
