<resources>
    <color name="background">#F5F3EF</color>
    <color name="brand">#14564F</color>
</resources>
