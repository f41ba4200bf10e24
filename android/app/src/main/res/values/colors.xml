<resources>
    <color name="bootsplash_background">#222F52</color>
    <color name="window_background">#F4F6FA</color>
    <color name="accent">#222F52</color>
</resources>
