export interface paths {
    "/health": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Get Health
         * @description Succeed once the database, Redis and the road data are ready.
         */
        get: operations["get_health"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/email/request": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Request Email Code
         * @description Email a six-digit code. The reply is the same whether or not the account exists.
         */
        post: operations["request_email_code"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/email/verify": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Verify Email Code
         * @description A refusal is 400 `invalid_code`, `code_expired` or `too_many_attempts`.
         */
        post: operations["verify_email_code"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/apple": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Sign In With Apple
         * @description A refusal is 401 `invalid_apple_credential` or 503 `apple_sign_in_unavailable`.
         */
        post: operations["sign_in_with_apple"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/sign-out": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Sign Out
         * @description Revoke this token. The account's other devices stay signed in.
         */
        post: operations["sign_out"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/profile": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Profile */
        get: operations["get_profile"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        /**
         * Update Profile
         * @description Choosing a premium voice without a subscription is 403 `premium_required`.
         */
        patch: operations["update_profile"];
        trace?: never;
    };
    "/places/search": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Search Places
         * @description List up to 10 places that match `q`, best first. `lat` and `lng` favour nearby places.
         */
        get: operations["search_places"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/places": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * List Places
         * @description List the saved places, oldest first.
         */
        get: operations["list_places"];
        put?: never;
        /**
         * Create Place
         * @description An existing id returns that place unchanged. A deleted id is 410 `deleted`.
         */
        post: operations["create_place"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/places/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Delete Place */
        delete: operations["delete_place"];
        options?: never;
        head?: never;
        /** Update Place */
        patch: operations["update_place"];
        trace?: never;
    };
    "/route": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Create Route
         * @description Plan a drive. Errors: `outside_coverage`, `no_route`, `no_route_without_motorways`.
         */
        post: operations["create_route"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/route/coverage": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Coverage */
        get: operations["get_coverage"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/route/practice": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Create Practice Route
         * @description Build a loop within a level's limits.
         *
         *     Errors: `premium_required`, `instructor_required`, `outside_coverage`, `invalid_polyline`,
         *     `practice_route_not_found`, `no_different_practice_route`.
         */
        post: operations["create_practice_route"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/route/practice/repeat": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Repeat Practice Route
         * @description Rebuild an earlier loop, if it still meets its level.
         *
         *     Errors: `premium_required`, `instructor_required`, `invalid_polyline`,
         *     `practice_route_not_found`.
         */
        post: operations["repeat_practice_route"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/route/practice/availability": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * List Level Availability
         * @description Say for each level whether its roads are within a round trip of an approximate point.
         */
        get: operations["list_level_availability"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/route/rejoin": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Rejoin Route
         * @description Route back onto a practice loop or an imported route, and along it to its end.
         *
         *     Errors: `instructor_required`, `invalid_polyline`, `outside_coverage`, `no_route`.
         */
        post: operations["rejoin_route"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/route/import": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Import Route
         * @description Match a GPX 1.0 or 1.1 track or route to the roads.
         *
         *     Errors: `gpx_invalid`, `gpx_bad_encoding`, `gpx_empty`, `gpx_has_entities`, `gpx_too_large`,
         *     `gpx_too_many_points`, `gpx_too_long`, `gpx_off_road`, `instructor_required`.
         */
        post: operations["import_route"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/drives": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * List Drives
         * @description List drives, newest first.
         */
        get: operations["list_drives"];
        put?: never;
        /**
         * Upsert Drive
         * @description Create or replace a drive. A deleted id is 410 `deleted`.
         */
        post: operations["upsert_drive"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/drives/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Drive */
        get: operations["get_drive"];
        put?: never;
        post?: never;
        /** Delete Drive */
        delete: operations["delete_drive"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/exposure/completions": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Exposure Completions */
        get: operations["list_exposure_completions"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/billing/verify": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Verify Purchase
         * @description Verify a purchase or a restore with its store, and return the resulting entitlement.
         *
         *     A genuine subscription that is pending, expired or refunded grants nothing. A refusal is 400
         *     `invalid_proof`, 409 `purchase_owned_by_another_account` or 503 `store_unavailable`.
         */
        post: operations["verify_purchase"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/billing/entitlement": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Entitlement */
        get: operations["get_entitlement"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/account/export": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Export Account */
        get: operations["export_account"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/account": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /**
         * Delete Account
         * @description Delete every row of the account and revoke its tokens. A store subscription continues.
         */
        delete: operations["delete_account"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
}
export type webhooks = Record<string, never>;
export interface components {
    schemas: {
        /** AccountExport */
        AccountExport: {
            /**
             * Exported At
             * Format: date-time
             */
            exported_at: string;
            profile: components["schemas"]["ProfilePublic"];
            /** Places */
            places: components["schemas"]["SavedPlacePublic"][];
            /** Drives */
            drives: components["schemas"]["DrivePublic"][];
            /** Exposure Completions */
            exposure_completions: components["schemas"]["ExposureCompletionPublic"][];
            /** Subscriptions */
            subscriptions: components["schemas"]["SubscriptionPublic"][];
        };
        /** AppleCredential */
        AppleCredential: {
            /** Identity Token */
            identity_token: string;
            /** Authorization Code */
            authorization_code: string;
            /**
             * Nonce
             * @description The raw nonce. The token holds its SHA-256.
             */
            nonce: string;
        };
        /** Body_import_route */
        Body_import_route: {
            /**
             * File
             * Format: binary
             */
            file: string;
            /**
             * Has Approved Instructor
             * @default false
             */
            has_approved_instructor?: boolean;
        };
        /**
         * Coverage
         * @description Where the road data is, for a driver whose position is unknown.
         */
        Coverage: {
            /** @description A point on a road in the largest settlement. */
            center: components["schemas"]["Point"];
            /** Name */
            name: string | null;
        };
        /** DrivePage */
        DrivePage: {
            /** Items */
            items: components["schemas"]["DrivePublic"][];
            /**
             * Next Cursor
             * @description Null on the last page.
             */
            next_cursor: string | null;
        };
        /** DrivePublic */
        DrivePublic: {
            /**
             * Id
             * Format: uuid
             * @description Generated by the client.
             */
            id: string;
            /**
             * Started At
             * Format: date-time
             */
            started_at: string;
            /**
             * Ended At
             * Format: date-time
             */
            ended_at: string;
            /** Origin Lat */
            origin_lat: number;
            /** Origin Lng */
            origin_lng: number;
            /** Dest Lat */
            dest_lat: number;
            /** Dest Lng */
            dest_lng: number;
            /** Dest Label */
            dest_label: string;
            /** Distance M */
            distance_m: number;
            /** Duration S */
            duration_s: number;
            /** Motorway M */
            motorway_m: number;
            /**
             * Motorway Segment Count
             * @default 0
             */
            motorway_segment_count: number;
            /**
             * Planned Distance M
             * @default 0
             */
            planned_distance_m: number;
            /** Reroutes */
            reroutes: number;
            /** Prompts Played */
            prompts_played: number;
            /** Exposure Level */
            exposure_level: number | null;
            /**
             * Completed
             * @description Whether the drive reached its end point.
             */
            completed: boolean;
            /** Calm Rating Before */
            calm_rating_before: number | null;
            /** Calm Rating */
            calm_rating: number | null;
            /** Note */
            note: string | null;
            /** Avoid Motorways */
            avoid_motorways: boolean;
            /** Avoid Traffic */
            avoid_traffic: boolean;
            /** Practice Polyline */
            practice_polyline: string | null;
        };
        /** DriveUpsert */
        DriveUpsert: {
            /**
             * Id
             * Format: uuid
             * @description Generated by the client.
             */
            id: string;
            /**
             * Started At
             * Format: date-time
             */
            started_at: string;
            /**
             * Ended At
             * Format: date-time
             */
            ended_at: string;
            /** Origin Lat */
            origin_lat: number;
            /** Origin Lng */
            origin_lng: number;
            /** Dest Lat */
            dest_lat: number;
            /** Dest Lng */
            dest_lng: number;
            /** Dest Label */
            dest_label: string;
            /** Distance M */
            distance_m: number;
            /** Duration S */
            duration_s: number;
            /** Motorway M */
            motorway_m: number;
            /**
             * Motorway Segment Count
             * @default 0
             */
            motorway_segment_count?: number;
            /**
             * Planned Distance M
             * @default 0
             */
            planned_distance_m?: number;
            /** Reroutes */
            reroutes: number;
            /** Prompts Played */
            prompts_played: number;
            /** Exposure Level */
            exposure_level?: number | null;
            /**
             * Completed
             * @description Whether the drive reached its end point.
             */
            completed: boolean;
            /** Calm Rating Before */
            calm_rating_before?: number | null;
            /** Calm Rating */
            calm_rating?: number | null;
            /** Note */
            note?: string | null;
            /** Avoid Motorways */
            avoid_motorways: boolean;
            /** Avoid Traffic */
            avoid_traffic: boolean;
            /** Practice Polyline */
            practice_polyline?: string | null;
        };
        /** EmailCodeRequest */
        EmailCodeRequest: {
            /**
             * Email
             * Format: email
             */
            email: string;
        };
        /** EmailCodeVerification */
        EmailCodeVerification: {
            /**
             * Email
             * Format: email
             */
            email: string;
            /** Code */
            code: string;
        };
        /**
         * Entitlement
         * @description The nullable fields describe the active subscription, if there is one.
         */
        Entitlement: {
            /** Is Premium */
            is_premium: boolean;
            store: components["schemas"]["Store"] | null;
            product_id: components["schemas"]["ProductId"] | null;
            /**
             * Expires At
             * @description The end of the paid period; it may renew.
             */
            expires_at: string | null;
        };
        /** ErrorResponse */
        ErrorResponse: {
            /** Code */
            code: string;
            /** Message */
            message: string;
        };
        /** ExposureCompletionPublic */
        ExposureCompletionPublic: {
            /** Level */
            level: number;
            /**
             * Drive Id
             * Format: uuid
             */
            drive_id: string;
        };
        /** Health */
        Health: {
            /**
             * Status
             * @constant
             */
            status: "ok";
        };
        /** ImportedRoute */
        ImportedRoute: {
            /** Name */
            name: string | null;
            route: components["schemas"]["Route"];
        };
        /** Lane */
        Lane: {
            /** Indications */
            indications: components["schemas"]["TurnDirection"][];
            /**
             * Is Valid
             * @description Whether the manoeuvre can be made from this lane.
             */
            is_valid: boolean;
        };
        /** LevelAvailability */
        LevelAvailability: {
            /** Level */
            level: number;
            /** Has Roads Nearby */
            has_roads_nearby: boolean;
        };
        /**
         * LicenceType
         * @enum {string}
         */
        LicenceType: "full" | "provisional";
        /**
         * ManeuverType
         * @enum {string}
         */
        ManeuverType: "depart" | "turn" | "end_of_road" | "fork" | "roundabout" | "mini_roundabout" | "slip_road" | "merge" | "motorway_join" | "motorway_exit" | "u_turn" | "arrive";
        /**
         * MotorwaySegment
         * @description A continuous run of motorway, including its entry and exit slip roads.
         */
        MotorwaySegment: {
            /** Start Idx */
            start_idx: number;
            /** End Idx */
            end_idx: number;
        };
        /**
         * PlaceKind
         * @enum {string}
         */
        PlaceKind: "street" | "settlement" | "address" | "postcode" | "health" | "education" | "shop" | "food" | "fuel" | "parking" | "transport" | "leisure" | "other";
        /** PlacePrediction */
        PlacePrediction: {
            /** Place Id */
            place_id: string;
            /** Name */
            name: string;
            /** Address */
            address: string;
            kind: components["schemas"]["PlaceKind"];
            /** Lat */
            lat: number;
            /** Lng */
            lng: number;
        };
        /** Point */
        Point: {
            /** Lat */
            lat: number;
            /** Lng */
            lng: number;
        };
        /** PracticeRouteRequest */
        PracticeRouteRequest: {
            /** Level */
            level: number;
            origin: components["schemas"]["Point"];
            /**
             * Seed
             * @description Random if absent.
             */
            seed?: number | null;
            /**
             * Previous Polylines
             * @description Loops already shown, oldest first. The result differs from at least the last.
             */
            previous_polylines?: string[];
            /**
             * Has Approved Instructor
             * @default false
             */
            has_approved_instructor?: boolean;
        };
        /**
         * ProductId
         * @enum {string}
         */
        ProductId: "uk.steadyway.premium.monthly" | "uk.steadyway.premium.annual";
        /** ProfilePublic */
        ProfilePublic: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Created At
             * Format: date-time
             */
            created_at: string;
            /**
             * Email
             * @description Null for an account that signs in with Apple.
             */
            email: string | null;
            /** @description The choice, which is kept when Premium lapses. */
            voice_id: components["schemas"]["VoiceId"];
            prompt_frequency: components["schemas"]["PromptFrequency"];
            /** Avoid Motorways */
            avoid_motorways: boolean;
            /** Avoid Traffic */
            avoid_traffic: boolean;
            licence_type: components["schemas"]["LicenceType"];
            /** Is Premium */
            is_premium: boolean;
            /** Onboarding Done */
            onboarding_done: boolean;
        };
        /**
         * ProfileUpdate
         * @description A field that is absent or null is left unchanged.
         */
        ProfileUpdate: {
            voice_id?: components["schemas"]["VoiceId"] | null;
            prompt_frequency?: components["schemas"]["PromptFrequency"] | null;
            /** Avoid Motorways */
            avoid_motorways?: boolean | null;
            /** Avoid Traffic */
            avoid_traffic?: boolean | null;
            licence_type?: components["schemas"]["LicenceType"] | null;
            /** Onboarding Done */
            onboarding_done?: boolean | null;
        };
        /**
         * PromptFrequency
         * @enum {string}
         */
        PromptFrequency: "low" | "normal" | "high";
        /** PurchaseProof */
        PurchaseProof: {
            store: components["schemas"]["Store"];
            /**
             * Proof
             * @description A StoreKit 2 signed transaction (JWS), or a Google Play purchase token.
             */
            proof: string;
        };
        /** RejoinRouteRequest */
        RejoinRouteRequest: {
            origin: components["schemas"]["Point"];
            /** Heading Deg */
            heading_deg?: number | null;
            /** Speed Mps */
            speed_mps?: number | null;
            /**
             * Remaining Polyline
             * @description The planned line not yet driven.
             */
            remaining_polyline: string;
            /**
             * Level
             * @description Null for an imported route.
             */
            level: number | null;
            /**
             * Has Approved Instructor
             * @default false
             */
            has_approved_instructor?: boolean;
        };
        /** RepeatRouteRequest */
        RepeatRouteRequest: {
            /** Level */
            level: number;
            /**
             * Polyline
             * @description A practice route from an earlier response.
             */
            polyline: string;
            /**
             * Has Approved Instructor
             * @default false
             */
            has_approved_instructor?: boolean;
        };
        /**
         * RoadClass
         * @description The OSM highway class. A slip road has the class of the road that it serves.
         * @enum {string}
         */
        RoadClass: "motorway" | "trunk" | "primary" | "secondary" | "tertiary" | "unclassified" | "residential" | "service";
        /** Roundabout */
        Roundabout: {
            /** Exit Number */
            exit_number: number;
            /**
             * Exit Angle Deg
             * @description Clockwise sweep from the entry: 90 is left, 180 straight ahead, 270 right.
             */
            exit_angle_deg: number;
            /**
             * Exit Idx
             * @description Where the route leaves the roundabout.
             */
            exit_idx: number;
        };
        /** Route */
        Route: {
            /**
             * Polyline
             * @description Encoded polyline, precision 6, full geometry.
             */
            polyline: string;
            /** Distance M */
            distance_m: number;
            /** Duration S */
            duration_s: number;
            /**
             * Eta
             * Format: date-time
             */
            eta: string;
            /**
             * Steps
             * @description Starts with `depart` and ends with `arrive`.
             */
            steps: components["schemas"]["Step"][];
            /** Motorway Segments */
            motorway_segments: components["schemas"]["MotorwaySegment"][];
            /** Motorway M */
            motorway_m: number;
            /** Junction Count */
            junction_count: number;
            /** Roundabout Count */
            roundabout_count: number;
            /** Speed Limits */
            speed_limits: components["schemas"]["SpeedLimit"][];
            /** Stress Events */
            stress_events: components["schemas"]["StressEvent"][];
            /**
             * Is Peak Period
             * @description Whether `duration_s` includes typical peak delay.
             */
            is_peak_period: boolean;
        };
        /**
         * RoutePreference
         * @enum {string}
         */
        RoutePreference: "low_stress" | "fastest";
        /** RouteRequest */
        RouteRequest: {
            origin: components["schemas"]["Point"];
            destination: components["schemas"]["Point"];
            /** Avoid Motorways */
            avoid_motorways: boolean;
            /** Avoid Traffic */
            avoid_traffic: boolean;
            /** @default low_stress */
            route_preference?: components["schemas"]["RoutePreference"];
            /**
             * Heading Deg
             * @description Set on a reroute.
             */
            heading_deg?: number | null;
            /**
             * Speed Mps
             * @description Set on a reroute.
             */
            speed_mps?: number | null;
            /** Departure Time */
            departure_time?: string | null;
            /**
             * Has Approved Instructor
             * @description Lifts a provisional licence's motorway exclusion.
             * @default false
             */
            has_approved_instructor?: boolean;
        };
        /** SavedPlaceCreate */
        SavedPlaceCreate: {
            /**
             * Id
             * Format: uuid
             * @description Generated by the client.
             */
            id: string;
            /** Label */
            label: string;
            /** Lat */
            lat: number;
            /** Lng */
            lng: number;
            /** Place Id */
            place_id: string;
            /** Address */
            address: string;
        };
        /** SavedPlacePublic */
        SavedPlacePublic: {
            /**
             * Id
             * Format: uuid
             * @description Generated by the client.
             */
            id: string;
            /** Label */
            label: string;
            /** Lat */
            lat: number;
            /** Lng */
            lng: number;
            /** Place Id */
            place_id: string;
            /** Address */
            address: string;
            /**
             * Created At
             * Format: date-time
             */
            created_at: string;
        };
        /** SavedPlaceUpdate */
        SavedPlaceUpdate: {
            /** Label */
            label: string;
        };
        /** SessionToken */
        SessionToken: {
            /** Token */
            token: string;
            /**
             * Account Id
             * Format: uuid
             * @description The profile's id.
             */
            account_id: string;
        };
        /**
         * SpeedLimit
         * @description A mapped limit. Stretches with no mapped limit have no entry.
         */
        SpeedLimit: {
            /** Start Idx */
            start_idx: number;
            /** End Idx */
            end_idx: number;
            /** Limit Mph */
            limit_mph: number;
        };
        /**
         * Step
         * @description A manoeuvre at `location`, then the road up to the next step.
         */
        Step: {
            maneuver: components["schemas"]["ManeuverType"];
            /** @description For `arrive`, the destination's side. */
            direction: components["schemas"]["TurnDirection"];
            location: components["schemas"]["Point"];
            /** Start Idx */
            start_idx: number;
            /** Distance M */
            distance_m: number;
            /** Duration S */
            duration_s: number;
            road_class: components["schemas"]["RoadClass"];
            /** Road Name */
            road_name: string | null;
            /**
             * Road Ref
             * @description The signed UK road number, such as A1(M).
             */
            road_ref: string | null;
            /**
             * Junction Ref
             * @description The motorway junction number.
             */
            junction_ref: string | null;
            /**
             * Destinations
             * @description Signed destinations.
             */
            destinations: string[];
            /**
             * Arm Count
             * @description Roads that meet at the junction, including the approach.
             */
            arm_count: number;
            roundabout: components["schemas"]["Roundabout"] | null;
            /**
             * Lanes
             * @description Approach lanes from left to right; empty if unmapped.
             */
            lanes: components["schemas"]["Lane"][];
        };
        /**
         * Store
         * @enum {string}
         */
        Store: "app_store" | "google_play";
        /** StressEvent */
        StressEvent: {
            type: components["schemas"]["StressEventType"];
            location: components["schemas"]["Point"];
            /** Polyline Idx */
            polyline_idx: number;
            /** Road Name */
            road_name: string | null;
        };
        /**
         * StressEventType
         * @enum {string}
         */
        StressEventType: "right_turn_across_traffic" | "major_road_crossing" | "multi_lane_roundabout" | "slip_road_merge" | "single_track_road" | "u_turn";
        /** SubscriptionPublic */
        SubscriptionPublic: {
            store: components["schemas"]["Store"];
            product_id: components["schemas"]["ProductId"];
            /** Is Active */
            is_active: boolean;
            /** Expires At */
            expires_at: string | null;
        };
        /**
         * TurnDirection
         * @enum {string}
         */
        TurnDirection: "straight" | "slight_left" | "left" | "sharp_left" | "slight_right" | "right" | "sharp_right" | "u_turn";
        /**
         * VoiceId
         * @enum {string}
         */
        VoiceId: "willow" | "glen" | "meadow" | "cedar";
    };
    responses: never;
    parameters: never;
    requestBodies: never;
    headers: never;
    pathItems: never;
}
export type $defs = Record<string, never>;
export interface operations {
    get_health: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Health"];
                };
            };
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The request can be retried. */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    request_email_code: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["EmailCodeRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            202: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The request can be retried. */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    verify_email_code: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["EmailCodeVerification"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SessionToken"];
                };
            };
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The request can be retried. */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    sign_in_with_apple: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["AppleCredential"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SessionToken"];
                };
            };
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The request can be retried. */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    sign_out: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The request can be retried. */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_profile: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ProfilePublic"];
                };
            };
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The request can be retried. */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    update_profile: {
        parameters: {
            query?: never;
            header?: {
                /** @description Unique per write. A repeat changes nothing and returns the current state. */
                "Idempotency-Key"?: string | null;
            };
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ProfileUpdate"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ProfilePublic"];
                };
            };
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The request can be retried. */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    search_places: {
        parameters: {
            query: {
                q: string;
                lat?: number | null;
                lng?: number | null;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PlacePrediction"][];
                };
            };
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The request can be retried. */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    list_places: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SavedPlacePublic"][];
                };
            };
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The request can be retried. */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    create_place: {
        parameters: {
            query?: never;
            header?: {
                /** @description Unique per write. A repeat changes nothing and returns the current state. */
                "Idempotency-Key"?: string | null;
            };
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["SavedPlaceCreate"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SavedPlacePublic"];
                };
            };
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The request can be retried. */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    delete_place: {
        parameters: {
            query?: never;
            header?: {
                /** @description Unique per write. A repeat changes nothing and returns the current state. */
                "Idempotency-Key"?: string | null;
            };
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The request can be retried. */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    update_place: {
        parameters: {
            query?: never;
            header?: {
                /** @description Unique per write. A repeat changes nothing and returns the current state. */
                "Idempotency-Key"?: string | null;
            };
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["SavedPlaceUpdate"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SavedPlacePublic"];
                };
            };
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The request can be retried. */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    create_route: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["RouteRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Route"];
                };
            };
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The request can be retried. */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_coverage: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Coverage"];
                };
            };
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The request can be retried. */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    create_practice_route: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PracticeRouteRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Route"];
                };
            };
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The request can be retried. */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    repeat_practice_route: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["RepeatRouteRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Route"];
                };
            };
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The request can be retried. */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    list_level_availability: {
        parameters: {
            query: {
                lat: number;
                lng: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["LevelAvailability"][];
                };
            };
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The request can be retried. */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    rejoin_route: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["RejoinRouteRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Route"];
                };
            };
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The request can be retried. */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    import_route: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "multipart/form-data": components["schemas"]["Body_import_route"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ImportedRoute"];
                };
            };
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The request can be retried. */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    list_drives: {
        parameters: {
            query?: {
                limit?: number;
                /** @description The previous page's `next_cursor`. */
                cursor?: string | null;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["DrivePage"];
                };
            };
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The request can be retried. */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    upsert_drive: {
        parameters: {
            query?: never;
            header?: {
                /** @description Unique per write. A repeat changes nothing and returns the current state. */
                "Idempotency-Key"?: string | null;
            };
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["DriveUpsert"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["DrivePublic"];
                };
            };
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The request can be retried. */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_drive: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["DrivePublic"];
                };
            };
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The request can be retried. */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    delete_drive: {
        parameters: {
            query?: never;
            header?: {
                /** @description Unique per write. A repeat changes nothing and returns the current state. */
                "Idempotency-Key"?: string | null;
            };
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The request can be retried. */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    list_exposure_completions: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ExposureCompletionPublic"][];
                };
            };
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The request can be retried. */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    verify_purchase: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PurchaseProof"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Entitlement"];
                };
            };
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The request can be retried. */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_entitlement: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Entitlement"];
                };
            };
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The request can be retried. */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    export_account: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["AccountExport"];
                };
            };
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The request can be retried. */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    delete_account: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The request can be retried. */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
}
