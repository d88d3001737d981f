<resources>
    <color name="background">#101614</color>
</resources>
