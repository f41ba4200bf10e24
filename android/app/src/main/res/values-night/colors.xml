<resources>
    <color name="window_background">#0D1325</color>
    <color name="accent">#FFC83D</color>
</resources>
