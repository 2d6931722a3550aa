// Generated from server/openapi.json by `npm run generate`. Do not edit.

export interface paths {
    "/positions": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Store pings of the caller's trips
         * @description Open to any user of an organization.
         */
        post: operations["storePings"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/vehicles/positions": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * List every vehicle with its last position
         * @description Needs the privilege `fleet.track`.
         */
        get: operations["listVehiclePositions"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/reservations/{id}/track": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Get a trip's track and distance
         * @description Open to any user of an organization.
         */
        get: operations["getTrack"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/health": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Answer 204 when the database answers, else 503
         * @description Needs no token.
         */
        get: operations["checkHealth"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/sign-up": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Tell whether an account can be created without an invite
         * @description Needs no token.
         */
        get: operations["getSignUpStatus"];
        put?: never;
        /**
         * Create an account that will set up an organization
         * @description Needs no token.
         */
        post: operations["signUp"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/sign-in": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Start a session
         * @description Needs no token.
         */
        post: operations["signIn"];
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
         * End the caller's session
         * @description Open to any signed-in user. Refuses API keys.
         */
        post: operations["signOut"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/reset": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Mail a reset code; the answer is the same whether or not the account exists
         * @description Needs no token.
         */
        post: operations["requestPasswordReset"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/set-password": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Set a password with an invite or reset code, and start a session
         * @description Needs no token.
         */
        post: operations["setPassword"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/change-password": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Change the caller's password and end their other sessions
         * @description Open to any signed-in user. Refuses API keys.
         */
        post: operations["changePassword"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Get the caller's user, organization and privileges
         * @description Open to any signed-in user.
         */
        get: operations["getAccount"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        /**
         * Edit the caller's name, phone, language and e-mail preference
         * @description Open to any signed-in user. Refuses API keys.
         */
        patch: operations["updateAccount"];
        trace?: never;
    };
    "/orgs": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Create an organization with the default profiles; the caller becomes its Administrator
         * @description Open to any signed-in user. Refuses API keys.
         */
        post: operations["createOrganization"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/orgs/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        /**
         * Edit the settings of the caller's organization
         * @description Needs the privilege `organization.manage`.
         */
        patch: operations["updateOrganization"];
        trace?: never;
    };
    "/users": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * List users by name
         * @description Needs the privilege `users.manage`.
         */
        get: operations["listUsers"];
        put?: never;
        /**
         * Add a user and mail them an invite
         * @description Needs the privilege `users.manage`.
         */
        post: operations["createUser"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/users/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Get a user
         * @description Needs the privilege `users.manage`.
         */
        get: operations["getUser"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        /**
         * Edit, deactivate or reactivate a user
         * @description Needs the privilege `users.manage`.
         */
        patch: operations["updateUser"];
        trace?: never;
    };
    "/users/{id}/invite": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Mail a new invite to a user without a password, and get a code to share
         * @description Needs the privilege `users.manage`.
         */
        post: operations["renewInvite"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/people": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * List the names that pickers and filters offer
         * @description Needs the privilege `reservations.assign` or `reservations.viewAll` or `activity.view`.
         */
        get: operations["listPeople"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/profiles": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * List profiles by name
         * @description Needs the privilege `users.manage` or `profiles.manage` or `organization.manage`.
         */
        get: operations["listProfiles"];
        put?: never;
        /**
         * Add a profile
         * @description Needs the privilege `profiles.manage`.
         */
        post: operations["createProfile"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/profiles/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Get a profile
         * @description Needs the privilege `users.manage` or `profiles.manage` or `organization.manage`.
         */
        get: operations["getProfile"];
        put?: never;
        post?: never;
        /**
         * Delete a profile that no user has
         * @description Needs the privilege `profiles.manage`.
         */
        delete: operations["deleteProfile"];
        options?: never;
        head?: never;
        /**
         * Rename a profile or change its privileges
         * @description Needs the privilege `profiles.manage`.
         */
        patch: operations["updateProfile"];
        trace?: never;
    };
    "/clients": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * List clients by name
         * @description Needs the privilege `clients.manage` or `users.manage` or `reservations.create` or `reservations.assign` or `reservations.viewAll`.
         */
        get: operations["listClients"];
        put?: never;
        /**
         * Add a client
         * @description Needs the privilege `clients.manage`.
         */
        post: operations["createClient"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/clients/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Get a client
         * @description Needs the privilege `clients.manage` or `users.manage` or `reservations.create` or `reservations.assign` or `reservations.viewAll`.
         */
        get: operations["getClient"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        /**
         * Edit, deactivate or reactivate a client
         * @description Needs the privilege `clients.manage`.
         */
        patch: operations["updateClient"];
        trace?: never;
    };
    "/api-keys": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * List API keys by name
         * @description Needs the privilege `organization.manage`.
         */
        get: operations["listApiKeys"];
        put?: never;
        /**
         * Create an API key that acts as the caller, within a profile
         * @description Needs the privilege `organization.manage`. Refuses API keys.
         */
        post: operations["createApiKey"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api-keys/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Get an API key, without its token
         * @description Needs the privilege `organization.manage`.
         */
        get: operations["getApiKey"];
        put?: never;
        post?: never;
        /**
         * Revoke an API key permanently
         * @description Needs the privilege `organization.manage`. Refuses API keys.
         */
        delete: operations["revokeApiKey"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/webhooks": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * List webhooks, oldest first
         * @description Needs the privilege `organization.manage`.
         */
        get: operations["listWebhooks"];
        put?: never;
        /**
         * Subscribe a URL to event types
         * @description Needs the privilege `organization.manage`.
         */
        post: operations["createWebhook"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/webhooks/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Get a webhook, without its secret
         * @description Needs the privilege `organization.manage`.
         */
        get: operations["getWebhook"];
        put?: never;
        post?: never;
        /**
         * Delete a webhook and its deliveries
         * @description Needs the privilege `organization.manage`.
         */
        delete: operations["deleteWebhook"];
        options?: never;
        head?: never;
        /**
         * Edit, pause or resume a webhook
         * @description Needs the privilege `organization.manage`.
         */
        patch: operations["updateWebhook"];
        trace?: never;
    };
    "/webhooks/{id}/test": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Queue a webhook.test delivery, which is attempted once
         * @description Needs the privilege `organization.manage`.
         */
        post: operations["sendWebhookTest"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/webhooks/{id}/deliveries": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * List a webhook's deliveries, newest first
         * @description Needs the privilege `organization.manage`.
         */
        get: operations["listWebhookDeliveries"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/webhooks/{id}/deliveries/{deliveryId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Get a delivery with its attempts
         * @description Needs the privilege `organization.manage`.
         */
        get: operations["getWebhookDelivery"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/webhooks/{id}/deliveries/{deliveryId}/resend": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Queue a delivery again, with the same webhook-id
         * @description Needs the privilege `organization.manage`.
         */
        post: operations["resendWebhookDelivery"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/events": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * List the changes to the records that the caller may read, newest first
         * @description Needs the privilege `activity.view`.
         */
        get: operations["listEvents"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/notifications": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * List the caller's notifications, newest first
         * @description Open to any user of an organization.
         */
        get: operations["listNotifications"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/notifications/unread-count": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Count the caller's unread notifications
         * @description Open to any user of an organization.
         */
        get: operations["getUnreadCount"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/notifications/read": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Mark all of the caller's notifications as read
         * @description Open to any user of an organization.
         */
        post: operations["markAllNotificationsRead"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/notifications/{id}/read": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Mark a notification as read
         * @description Open to any user of an organization.
         */
        post: operations["markNotificationRead"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/dashboard": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Get the figures of Home, within the caller's scope
         * @description Open to any user of an organization.
         */
        get: operations["getDashboard"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/dashboard/trends": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Count recent trips per day and on-time starts, within the caller's scope
         * @description Open to any user of an organization.
         */
        get: operations["getTripTrends"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/statistics": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Get the figures of a period, over the reservations in the caller's scope
         * @description Needs the privilege `activity.view`.
         */
        get: operations["getStatistics"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/vehicles": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * List vehicles by plate
         * @description Needs the privilege `fleet.manage` or `fleet.track` or `reservations.assign`.
         */
        get: operations["listVehicles"];
        put?: never;
        /**
         * Add a vehicle
         * @description Needs the privilege `fleet.manage`.
         */
        post: operations["createVehicle"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/vehicles/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Get a vehicle
         * @description Needs the privilege `fleet.manage` or `fleet.track` or `reservations.assign`.
         */
        get: operations["getVehicle"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        /**
         * Edit a vehicle
         * @description Needs the privilege `fleet.manage`.
         */
        patch: operations["updateVehicle"];
        trace?: never;
    };
    "/imports/vehicles": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Add or update vehicles, by plate, from the valid rows of a CSV or XLSX file
         * @description Needs the privilege `fleet.manage`.
         */
        post: operations["importVehicles"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/imports/vehicles/columns": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * List a file's columns and the vehicle fields that their headers name
         * @description Needs the privilege `fleet.manage`.
         */
        post: operations["inspectVehicleFile"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/imports/users": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Add or update users, by e-mail, from the valid rows of a CSV or XLSX file
         * @description Needs the privilege `users.manage`.
         */
        post: operations["importUsers"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/imports/users/columns": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * List a file's columns and the user fields that their headers name
         * @description Needs the privilege `users.manage`.
         */
        post: operations["inspectUserFile"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/imports/vehicles/template": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Get an empty file with the headers of a vehicle import
         * @description Needs the privilege `fleet.manage`.
         */
        get: operations["getVehicleTemplate"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/imports/users/template": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Get an empty file with the headers of a user import
         * @description Needs the privilege `users.manage`.
         */
        get: operations["getUserTemplate"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/absences": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * List drivers' absences by first day
         * @description Open to any user of an organization.
         */
        get: operations["listAbsences"];
        put?: never;
        /**
         * Mark a driver as absent
         * @description Needs the privilege `reservations.assign` or `users.manage`.
         */
        post: operations["createAbsence"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/absences/{id}": {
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
         * Delete an absence
         * @description Needs the privilege `reservations.assign` or `users.manage`.
         */
        delete: operations["deleteAbsence"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/reservations": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * List the reservations that the caller may read, by start
         * @description Open to any user of an organization.
         */
        get: operations["listReservations"];
        put?: never;
        /**
         * Book a trip
         * @description Needs the privilege `reservations.create`.
         */
        post: operations["createReservation"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/reservations/counts": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Count the reservations of a date or a period by status
         * @description Open to any user of an organization.
         */
        get: operations["countReservations"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/reservations/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Get a reservation
         * @description Open to any user of an organization.
         */
        get: operations["getReservation"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        /**
         * Edit a reservation that has not started
         * @description Needs the privilege `reservations.assign` or `reservations.create`.
         */
        patch: operations["updateReservation"];
        trace?: never;
    };
    "/reservations/{id}/cancel": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Cancel a reservation
         * @description Needs the privilege `reservations.assign` or `reservations.create`.
         */
        post: operations["cancelReservation"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/reservations/{id}/timeline": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * List a reservation's events, oldest first
         * @description Open to any user of an organization.
         */
        get: operations["getTimeline"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/travel-estimate": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Estimate the distance and duration of a trip
         * @description Open to any user of an organization.
         */
        get: operations["getTravelEstimate"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/reservation-series": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Book a trip and repeat it on weekdays until a date
         * @description Needs the privilege `reservations.create`.
         */
        post: operations["createSeries"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/reservations/{id}/following": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        /**
         * Edit an occurrence and the following ones of its series
         * @description Needs the privilege `reservations.assign` or `reservations.create`.
         */
        patch: operations["updateFollowingOccurrences"];
        trace?: never;
    };
    "/reservations/{id}/cancel-following": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Cancel an occurrence and the following ones of its series
         * @description Needs the privilege `reservations.assign` or `reservations.create`.
         */
        post: operations["cancelFollowingOccurrences"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/reservations/{id}/candidates": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Rank the vehicles and drivers for a reservation
         * @description Needs the privilege `reservations.assign`.
         */
        get: operations["listCandidates"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/reservations/{id}/assign": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Assign a vehicle and a driver by hand
         * @description Needs the privilege `reservations.assign`.
         */
        post: operations["assignReservation"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/reservations/{id}/unassign": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Release the vehicle and the driver
         * @description Needs the privilege `reservations.assign`.
         */
        post: operations["unassignReservation"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/reservations/reassign": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Reassign every trip that a vehicle or a driver can no longer take
         * @description Needs the privilege `reservations.assign`.
         */
        post: operations["reassignReservations"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/day-plans": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Start optimizing the assignments of one day
         * @description Needs the privilege `reservations.assign`.
         */
        post: operations["createDayPlan"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/day-plans/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Get the status and the preview of a day plan
         * @description Needs the privilege `reservations.assign`.
         */
        get: operations["getDayPlan"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/day-plans/{id}/apply": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Store the changes of a day plan in one transaction
         * @description Needs the privilege `reservations.assign`.
         */
        post: operations["applyDayPlan"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/schedule": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Get one day's vehicles, drivers and trips
         * @description Needs the privilege `reservations.assign`.
         */
        get: operations["getSchedule"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/reservations/{id}/move": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Change the start, the vehicle and the driver by hand, all or nothing
         * @description Needs the privilege `reservations.assign`.
         */
        post: operations["moveReservation"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/reservations/{id}/start": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Start a trip as its driver
         * @description Open to any user of an organization.
         */
        post: operations["startTrip"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/reservations/{id}/complete": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * End a trip as its driver or a dispatcher
         * @description Open to any user of an organization.
         */
        post: operations["completeTrip"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/reservations/{id}/position-sharing": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /**
         * Report whether the driver's phone shares its position
         * @description Open to any user of an organization.
         */
        put: operations["setPositionSharing"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/reservations/{id}/tracking-link": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Tell whether a reservation has valid tracking links
         * @description Open to any user of an organization.
         */
        get: operations["getTrackingLinkStatus"];
        put?: never;
        /**
         * Add a tracking link, as a dispatcher or the requester
         * @description Open to any user of an organization.
         */
        post: operations["createTrackingLink"];
        /**
         * Revoke all of a reservation's tracking links, as a dispatcher or the requester
         * @description Open to any user of an organization.
         */
        delete: operations["revokeTrackingLinks"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/tracking/{token}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Follow a trip with a tracking token; an unknown, revoked or expired one answers 404
         * @description Needs no token.
         */
        get: operations["getTrackedTrip"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/reports": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * List reports, latest start first
         * @description Open to any user of an organization.
         */
        get: operations["listReports"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/reports/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Get a report
         * @description Open to any user of an organization.
         */
        get: operations["getReport"];
        /**
         * Create or replace a report. A 409 version_conflict carries currentReport
         * @description Needs the privilege `reports.write` or `reports.review`.
         */
        put: operations["saveReport"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/reports/{id}/versions": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * List a report's versions, newest first
         * @description Open to any user of an organization.
         */
        get: operations["listReportVersions"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/reports/{id}/approve": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Approve a report's current version. A 409 version_conflict carries currentReport
         * @description Needs the privilege `reports.review`.
         */
        post: operations["approveReport"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/reports/{id}/pdf": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Get a report as a PDF document
         * @description Open to any user of an organization.
         */
        get: operations["getReportPdf"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/reports/{id}/photos/{photoId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Get a photo or its thumbnail
         * @description Open to any user of an organization.
         */
        get: operations["getPhoto"];
        /**
         * Upload a JPEG, PNG or WebP photo that a version of the report lists
         * @description Needs the privilege `reports.write` or `reports.review`.
         */
        put: operations["uploadPhoto"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/exports/reservations": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Export the reservation list as CSV or XLSX
         * @description Open to any user of an organization.
         */
        get: operations["exportReservations"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/exports/reports": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Export the report list as CSV or XLSX
         * @description Open to any user of an organization.
         */
        get: operations["exportReports"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/exports/vehicles": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Export the vehicle list as CSV or XLSX
         * @description Needs the privilege `fleet.manage` or `fleet.track` or `reservations.assign`.
         */
        get: operations["exportVehicles"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/clients/{id}/statements/{month}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Get the totals of a client's completed trips in a month
         * @description Needs the privilege `reservations.viewAll` or `reservations.assign`.
         */
        get: operations["getStatement"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/clients/{id}/statements/{month}/file": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Get a client's statement for a month as PDF, CSV or XLSX
         * @description Needs the privilege `reservations.viewAll` or `reservations.assign`.
         */
        get: operations["getStatementFile"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/geocode": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Search addresses as the user types: saved ones, recent ones, then the address index
         * @description Open to any user of an organization.
         */
        get: operations["searchAddresses"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/saved-addresses": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * List saved addresses by name
         * @description Open to any user of an organization.
         */
        get: operations["listSavedAddresses"];
        put?: never;
        /**
         * Save an address
         * @description Needs the privilege `reservations.assign`.
         */
        post: operations["createSavedAddress"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/saved-addresses/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Get a saved address
         * @description Open to any user of an organization.
         */
        get: operations["getSavedAddress"];
        put?: never;
        post?: never;
        /**
         * Delete a saved address; reservations keep their copy of it
         * @description Needs the privilege `reservations.assign`.
         */
        delete: operations["deleteSavedAddress"];
        options?: never;
        head?: never;
        /**
         * Edit a saved address
         * @description Needs the privilege `reservations.assign`.
         */
        patch: operations["updateSavedAddress"];
        trace?: never;
    };
    "/basemap": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Get the area that the web console's street map covers
         * @description Needs no token.
         */
        get: operations["getBasemap"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/stream": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Follow changes within the caller's scope, as server-sent events
         * @description Open to any user of an organization.
         */
        get: operations["streamUpdates"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
}
export interface webhooks {
    event: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** What Redlane sends to a webhook's URL */
        post: operations["receiveEvent"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
}
export interface components {
    schemas: {
        PingBatch: {
            pings: (components["schemas"]["Ping"] | null)[];
        };
        Ping: {
            /** Format: uuid */
            reservationId: string;
            lat: number;
            lng: number;
            speedKmh?: number | null;
            /** Format: date-time */
            recordedAt: string;
        };
        SignUp: {
            displayName: string;
            /** Format: email */
            email: string;
            password: string;
            language?: components["schemas"]["Language"];
        };
        /** @enum {string} */
        Language: "en" | "fr";
        SignIn: {
            /** Format: email */
            email: string;
            password: string;
        };
        RequestReset: {
            /** Format: email */
            email: string;
        };
        SetPassword: {
            /** @description From an invite or a reset mail. Case, spaces and hyphens are ignored */
            code: string;
            password: string;
        };
        ChangePassword: {
            currentPassword: string;
            newPassword: string;
        };
        UpdateAccount: {
            displayName?: string;
            phone?: string | null;
            language?: components["schemas"]["Language"];
            emailNotifications?: boolean;
        };
        CreateOrganization: {
            name: string;
            mode: components["schemas"]["OrganizationMode"];
            timeZone: string;
        };
        /** @enum {string} */
        OrganizationMode: "internal" | "b2b";
        UpdateOrganization: {
            name?: string;
            mode?: components["schemas"]["OrganizationMode"];
            timeZone?: string;
            averageSpeedKmh?: number;
            positionRetentionDays?: number;
        };
        /** @enum {string} */
        UserStatus: "invited" | "active" | "deactivated";
        CreateUser: {
            displayName: string;
            /** Format: email */
            email: string;
            phone?: string | null;
            /** Format: uuid */
            profileId: string;
            clientId?: string | null;
            isDriver?: boolean;
            /** @description The language of the invite; the caller's by default */
            language?: components["schemas"]["Language"];
        };
        UpdateUser: {
            displayName?: string;
            /** Format: email */
            email?: string;
            phone?: string | null;
            /** Format: uuid */
            profileId?: string;
            clientId?: string | null;
            isDriver?: boolean;
            active?: boolean;
        };
        CreateProfile: {
            name: string;
            privileges: components["schemas"]["Privilege"][];
        };
        /** @enum {string} */
        Privilege: "reservations.create" | "reservations.assign" | "reservations.viewAll" | "fleet.manage" | "fleet.track" | "reports.write" | "reports.viewAll" | "reports.review" | "activity.view" | "users.manage" | "profiles.manage" | "clients.manage" | "organization.manage";
        UpdateProfile: {
            name?: string;
            privileges?: components["schemas"]["Privilege"][];
        };
        CreateClient: {
            name: string;
            contactLabel?: string;
            active?: boolean;
        };
        UpdateClient: {
            name?: string;
            contactLabel?: string;
            active?: boolean;
        };
        /** @enum {string} */
        ApiKeyStatus: "active" | "revoked";
        CreateApiKey: {
            name: string;
            /**
             * Format: uuid
             * @description A profile whose privileges the caller holds
             */
            profileId: string;
        };
        CreateWebhook: {
            /** @example https://example.com/redlane */
            url: string;
            eventTypes: components["schemas"]["WebhookEventType"][];
            /** @default  */
            description: string;
        };
        /** @enum {string} */
        WebhookEventType: "organization.updated" | "user.created" | "user.invited" | "user.reinvited" | "user.joined" | "user.updated" | "user.passwordReset" | "user.passwordChanged" | "profile.created" | "profile.updated" | "profile.deleted" | "client.created" | "client.updated" | "vehicle.created" | "vehicle.updated" | "absence.created" | "absence.deleted" | "reservation.created" | "reservation.updated" | "reservation.assigned" | "reservation.unassigned" | "reservation.started" | "reservation.completed" | "reservation.cancelled" | "reservation.linkCreated" | "reservation.linksRevoked" | "report.created" | "report.updated" | "report.approved" | "savedAddress.created" | "savedAddress.updated" | "savedAddress.deleted";
        UpdateWebhook: {
            /** @example https://example.com/redlane */
            url?: string;
            eventTypes?: components["schemas"]["WebhookEventType"][];
            description?: string;
            /** @description False while paused: new events are skipped and pending ones wait */
            active?: boolean;
        };
        /** @enum {string} */
        WebhookDeliveryStatus: "pending" | "succeeded" | "failed";
        /** @enum {string} */
        RecordType: "organization" | "user" | "profile" | "client" | "apiKey" | "webhook" | "vehicle" | "absence" | "reservation" | "report" | "savedAddress";
        /** @enum {string} */
        VehicleStatus: "available" | "in_use" | "maintenance" | "retired";
        CreateVehicle: {
            plate: string;
            make: string;
            model: string;
            year: number;
            fuel: components["schemas"]["Fuel"];
            seats: number;
            mileageKm: number;
            nextServiceDate?: string | null;
            insuranceExpiry?: string | null;
            status?: components["schemas"]["VehicleBaseStatus"];
            /** @description Where the vehicle is parked. Null leaves the position as it is */
            lastLat?: number | null;
            lastLng?: number | null;
        };
        /** @enum {string} */
        Fuel: "petrol" | "diesel" | "electric" | "hybrid";
        /** @enum {string} */
        VehicleBaseStatus: "available" | "maintenance" | "retired";
        UpdateVehicle: {
            plate?: string;
            make?: string;
            model?: string;
            year?: number;
            fuel?: components["schemas"]["Fuel"];
            seats?: number;
            mileageKm?: number;
            nextServiceDate?: string | null;
            insuranceExpiry?: string | null;
            status?: components["schemas"]["VehicleBaseStatus"];
            /** @description Where the vehicle is parked. Null leaves the position as it is */
            lastLat?: number | null;
            lastLng?: number | null;
        };
        /** @enum {string} */
        DateOrder: "dayFirst" | "monthFirst";
        /** @enum {string} */
        SpreadsheetFormat: "csv" | "xlsx";
        CreateAbsence: {
            /** Format: uuid */
            driverId: string;
            /**
             * Format: date
             * @description The first day, in the organization's time zone
             */
            fromDate: string;
            /**
             * Format: date
             * @description The last day
             */
            toDate: string;
        };
        /** @enum {string} */
        ReservationAlert: "overdue" | "not_started" | "assignment_due" | "vehicle_unavailable" | "driver_unavailable";
        CreateReservation: {
            purpose: components["schemas"]["Purpose"];
            /** @description Replaced by the requester's client when they have one */
            clientId?: string | null;
            /** @description The caller by default. Another user needs reservations.assign */
            requesterId?: string | null;
            pickupAddress: string;
            pickupLat: number;
            pickupLng: number;
            destAddress: string;
            destLat: number;
            destLng: number;
            /** Format: date-time */
            startAt: string;
            /** Format: date-time */
            endAt: string;
            passengers: number;
            notes?: string;
            assignMode: components["schemas"]["AssignMode"];
        };
        /** @enum {string} */
        Purpose: "pickup" | "mission";
        /** @enum {string} */
        AssignMode: "auto" | "manual";
        UpdateReservation: {
            purpose?: components["schemas"]["Purpose"];
            /** @description Replaced by the requester's client when they have one */
            clientId?: string | null;
            /** @description The caller by default. Another user needs reservations.assign */
            requesterId?: string | null;
            pickupAddress?: string;
            pickupLat?: number;
            pickupLng?: number;
            destAddress?: string;
            destLat?: number;
            destLng?: number;
            /** Format: date-time */
            startAt?: string;
            /** Format: date-time */
            endAt?: string;
            passengers?: number;
            notes?: string;
            assignMode?: components["schemas"]["AssignMode"];
            /** @description The version that the caller knows. A 409 carries currentReservation */
            version: number;
        };
        CancelReservation: {
            /** @description The version that the caller knows. A 409 carries currentReservation */
            version: number;
            reason: string;
        };
        CreateSeries: {
            purpose: components["schemas"]["Purpose"];
            /** @description Replaced by the requester's client when they have one */
            clientId?: string | null;
            /** @description The caller by default. Another user needs reservations.assign */
            requesterId?: string | null;
            pickupAddress: string;
            pickupLat: number;
            pickupLng: number;
            destAddress: string;
            destLat: number;
            destLng: number;
            /** Format: date-time */
            startAt: string;
            /** Format: date-time */
            endAt: string;
            passengers: number;
            notes?: string;
            assignMode: components["schemas"]["AssignMode"];
            /** @description Monday is 1 and Sunday is 7 */
            weekdays: number[];
            /**
             * Format: date
             * @description The last date on which an occurrence may start
             */
            endDate: string;
        };
        AssignReservation: {
            /** @description The version that the caller knows. A 409 carries currentReservation */
            version: number;
            /** Format: uuid */
            vehicleId: string;
            /** Format: uuid */
            driverId: string;
        };
        ReservationVersion: {
            /** @description The version that the caller knows. A 409 carries currentReservation */
            version: number;
        };
        ReassignReservations: {
            /** Format: uuid */
            vehicleId?: string;
            /** Format: uuid */
            driverId?: string;
        };
        CreateDayPlan: {
            /** Format: date */
            date: string;
        };
        MoveReservation: {
            /** @description The version that the caller knows. A 409 carries currentReservation */
            version: number;
            /**
             * Format: date-time
             * @description The duration stays
             */
            startAt?: string;
            /**
             * Format: uuid
             * @description By default the current vehicle if it fits, else the best free one
             */
            vehicleId?: string;
            /**
             * Format: uuid
             * @description By default the current driver if they fit, else the best free one
             */
            driverId?: string;
        };
        StartTrip: {
            /**
             * Format: date-time
             * @description The time of the tap. Now by default and at most
             */
            occurredAt?: string;
            /** @description True by default */
            positionShared?: boolean;
        };
        CompleteTrip: {
            /**
             * Format: date-time
             * @description The time of the tap. Now by default and at most
             */
            occurredAt?: string;
        };
        PositionSharing: {
            positionShared: boolean;
        };
        /** @enum {string} */
        ReportType: "intervention" | "incident" | "note";
        SaveReport: {
            /** @description The version that this edit is based on; 0 for a new report */
            version: number;
            /** @default null */
            reservationId: string | null;
            title: string;
            type: components["schemas"]["ReportType"];
            /** @default  */
            body: string;
            /** Format: date-time */
            startedAt: string;
            endedAt?: string | null;
            /** @default null */
            mileageStartKm: number | null;
            /** @default null */
            mileageEndKm: number | null;
            /** @default [] */
            photoIds: string[];
            signatureName?: string | null;
        };
        ApproveReport: {
            /** @description The version that the reviewer has read */
            version: number;
        };
        /** @enum {string} */
        PhotoSize: "full" | "thumbnail";
        /** @enum {string} */
        StatementFormat: "pdf" | "csv" | "xlsx";
        CreateSavedAddress: {
            name: string;
            address: string;
            lat: number;
            lng: number;
            /** @description Also shows the address to this client's users */
            clientId?: string | null;
        };
        UpdateSavedAddress: {
            name?: string;
            address?: string;
            lat?: number;
            lng?: number;
            /** @description Also shows the address to this client's users */
            clientId?: string | null;
        };
        WebhookPayload: {
            type: components["schemas"]["WebhookEventType"] | "webhook.test";
            /**
             * Format: date-time
             * @description When the event occurred
             */
            timestamp: string;
            data: {
                /**
                 * Format: uuid
                 * @description The record's id. For a test, the webhook's
                 */
                id: string;
            };
        };
        PingBatchResult: {
            rejected: {
                index: number;
                code: components["schemas"]["PingRejectionCode"];
            }[];
            /** @description The batch's completed or cancelled trips: stop sharing */
            endedReservationIds: string[];
        };
        /** @enum {string} */
        PingRejectionCode: "invalid_ping" | "not_trip_driver" | "trip_not_started" | "zero_coordinates" | "before_trip_start" | "after_trip_end" | "future_timestamp" | "retention_expired";
        Error: {
            code: components["schemas"]["ErrorCode"];
            /** @description Technical English. Apps translate `code` */
            message: string;
            /** @description A code for each invalid field */
            fieldErrors?: {
                [key: string]: string;
            };
        } & {
            [key: string]: unknown;
        };
        /** @enum {string} */
        ErrorCode: "unreadable_request" | "unauthenticated" | "session_expired" | "account_deactivated" | "missing_privilege" | "organization_required" | "not_found" | "version_conflict" | "payload_too_large" | "invalid_values" | "idempotency_key_reused" | "too_many_attempts" | "internal_error" | "database_unavailable" | "invalid_credentials" | "sign_up_closed" | "privilege_not_held" | "email_taken" | "profile_name_taken" | "client_name_taken" | "organization_exists" | "last_administrator" | "administrator_profile_locked" | "profile_in_use" | "invite_already_accepted" | "user_deactivated" | "b2b_mode_required" | "active_clients_exist" | "api_key_revoked" | "session_required" | "too_many_api_keys" | "too_many_webhooks" | "webhook_paused" | "plate_taken" | "absence_overlap" | "invalid_transition" | "not_in_series" | "vehicle_booked" | "vehicle_maintenance" | "vehicle_retired" | "vehicle_service_day" | "vehicle_not_enough_seats" | "driver_booked" | "driver_absent" | "driver_inactive" | "day_plan_too_large" | "day_plan_not_ready" | "day_plan_stale" | "schedule_too_large" | "no_free_vehicle" | "no_free_driver" | "start_too_early" | "trip_in_progress" | "trip_not_started" | "trip_already_started" | "trip_completed" | "trip_cancelled" | "trip_reassigned" | "tracking_ended" | "too_many_tracking_links" | "photos_missing" | "photo_not_listed" | "photo_immutable" | "photo_format_unsupported" | "photo_corrupt" | "photo_too_many_pixels" | "import_unreadable" | "import_not_utf8" | "import_unclosed_quote" | "import_too_many_rows" | "import_too_large" | "import_cell_too_far" | "import_empty" | "import_key_column_missing" | "export_too_large" | "statement_too_large" | "saved_address_name_taken" | "too_many_saved_addresses";
        VehiclePositionList: {
            items: components["schemas"]["VehiclePosition"][];
        };
        VehiclePosition: {
            /** Format: uuid */
            id: string;
            plate: string;
            make: string;
            model: string;
            status: components["schemas"]["VehicleStatus"];
            lastLat: number | null;
            lastLng: number | null;
            lastSeenAt: string | null;
            /** @description The trip in progress */
            trip: components["schemas"]["VehicleTrip"] | null;
        };
        VehicleTrip: {
            /** @description Null when the caller may not read the reservation */
            reservationId: string | null;
            driverName: string;
            positionShared: boolean;
            speedKmh: number | null;
            /** @description Clockwise from north. Null until the vehicle moves */
            headingDegrees: number | null;
        };
        Track: {
            trackPoints: components["schemas"]["TrackPoint"][];
            /** @description Also counts the pings that were sampled out or deleted after retention */
            distanceKm: number;
        };
        TrackPoint: {
            lat: number;
            lng: number;
            speedKmh: number | null;
            /** Format: date-time */
            recordedAt: string;
        };
        SignUpStatus: {
            canSignUp: boolean;
        };
        Session: {
            token: string;
            user: components["schemas"]["User"];
        };
        User: {
            /** Format: uuid */
            id: string;
            orgId: string | null;
            displayName: string;
            email: string;
            phone: string | null;
            language: components["schemas"]["Language"];
            /** @description Whether notifications also go by e-mail */
            emailNotifications: boolean;
            profileId: string | null;
            profileName: string | null;
            clientId: string | null;
            clientName: string | null;
            isDriver: boolean;
            active: boolean;
            status: components["schemas"]["UserStatus"];
            /** @description True while an import has left the user without an invite */
            isInviteDeferred: boolean;
            /** Format: date-time */
            createdAt: string;
        };
        Account: {
            user: components["schemas"]["User"];
            organization: components["schemas"]["Organization"] | null;
            privileges: components["schemas"]["Privilege"][];
        };
        Organization: {
            /** Format: uuid */
            id: string;
            name: string;
            mode: components["schemas"]["OrganizationMode"];
            timeZone: string;
            averageSpeedKmh: number;
            positionRetentionDays: number;
            /** Format: date-time */
            createdAt: string;
        };
        UserPage: {
            items: components["schemas"]["ManagedUser"][];
            nextCursor: string | null;
        };
        ManagedUser: {
            /** Format: uuid */
            id: string;
            orgId: string | null;
            displayName: string;
            email: string;
            phone: string | null;
            language: components["schemas"]["Language"];
            /** @description Whether notifications also go by e-mail */
            emailNotifications: boolean;
            profileId: string | null;
            profileName: string | null;
            clientId: string | null;
            clientName: string | null;
            isDriver: boolean;
            active: boolean;
            status: components["schemas"]["UserStatus"];
            /** @description True while an import has left the user without an invite */
            isInviteDeferred: boolean;
            /** Format: date-time */
            createdAt: string;
            /** @description False when the user's profile holds a privilege that the caller lacks */
            canEdit: boolean;
        };
        Invite: {
            code: string;
            url: string;
            /** Format: date-time */
            expiresAt: string;
        };
        PersonPage: {
            items: components["schemas"]["Person"][];
            nextCursor: string | null;
        };
        Person: {
            /** Format: uuid */
            id: string;
            displayName: string;
            isDriver: boolean;
            clientId: string | null;
            clientName: string | null;
            /** @description False when the user or their client is deactivated */
            active: boolean;
        };
        ProfilePage: {
            items: components["schemas"]["Profile"][];
            nextCursor: string | null;
        };
        Profile: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            orgId: string;
            name: string;
            privileges: components["schemas"]["Privilege"][];
            isDefault: boolean;
            /** @description It can be renamed, but its privileges are fixed */
            isAdministrator: boolean;
            /** @description Choosing it in the user form switches isDriver on */
            marksDriver: boolean;
            /** @description Includes invited and deactivated users */
            userCount: number;
            /** @description Leaves out revoked keys */
            apiKeyCount: number;
            canEdit: boolean;
            canDelete: boolean;
            /** @description Whether the caller may give it to a user */
            canAssign: boolean;
        };
        ClientPage: {
            items: components["schemas"]["Client"][];
            nextCursor: string | null;
        };
        Client: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            orgId: string;
            name: string;
            contactLabel: string;
            active: boolean;
            /** @description Its invited and active users */
            userCount: number;
        };
        ApiKeyPage: {
            items: components["schemas"]["ApiKey"][];
            nextCursor: string | null;
        };
        ApiKey: {
            /** Format: uuid */
            id: string;
            name: string;
            status: components["schemas"]["ApiKeyStatus"];
            /** @description Null once the profile of a revoked key is deleted */
            profileId: string | null;
            profileName: string | null;
            /**
             * Format: uuid
             * @description The user that the key acts as
             */
            creatorId: string;
            creatorName: string;
            /** @description The last 4 characters of the token */
            tokenSuffix: string;
            /** Format: date-time */
            createdAt: string;
            /** @description Accurate to a minute */
            lastUsedAt: string | null;
            revokedAt: string | null;
        };
        CreatedApiKey: {
            /** Format: uuid */
            id: string;
            name: string;
            status: components["schemas"]["ApiKeyStatus"];
            /** @description Null once the profile of a revoked key is deleted */
            profileId: string | null;
            profileName: string | null;
            /**
             * Format: uuid
             * @description The user that the key acts as
             */
            creatorId: string;
            creatorName: string;
            /** @description The last 4 characters of the token */
            tokenSuffix: string;
            /** Format: date-time */
            createdAt: string;
            /** @description Accurate to a minute */
            lastUsedAt: string | null;
            revokedAt: string | null;
            /** @description The bearer token. No later response holds it */
            token: string;
        };
        WebhookPage: {
            items: components["schemas"]["Webhook"][];
            nextCursor: string | null;
        };
        Webhook: {
            /** Format: uuid */
            id: string;
            url: string;
            description: string;
            eventTypes: components["schemas"]["WebhookEventType"][];
            /** @description False while paused: new events are skipped and pending ones wait */
            active: boolean;
            /** Format: date-time */
            createdAt: string;
            lastAttemptAt: string | null;
            /** @description Whether every request at lastAttemptAt failed */
            isFailing: boolean;
            /** @description The deliveries that wait for an attempt */
            pendingCount: number;
        };
        CreatedWebhook: {
            /** Format: uuid */
            id: string;
            url: string;
            description: string;
            eventTypes: components["schemas"]["WebhookEventType"][];
            /** @description False while paused: new events are skipped and pending ones wait */
            active: boolean;
            /** Format: date-time */
            createdAt: string;
            lastAttemptAt: string | null;
            /** @description Whether every request at lastAttemptAt failed */
            isFailing: boolean;
            /** @description The deliveries that wait for an attempt */
            pendingCount: number;
            /** @description Verifies the signatures. No later response holds it */
            secret: string;
        };
        WebhookDelivery: {
            /**
             * Format: uuid
             * @description Sent as the webhook-id header
             */
            id: string;
            status: components["schemas"]["WebhookDeliveryStatus"];
            payload: components["schemas"]["WebhookPayloadOutput"];
            /** Format: date-time */
            createdAt: string;
            attemptCount: number;
            /** @description The last 20, oldest first */
            attempts: components["schemas"]["WebhookAttempt"][];
            nextAttemptAt: string | null;
        };
        WebhookAttempt: {
            /** Format: date-time */
            attemptedAt: string;
            durationMs: number;
            responseStatus: number | null;
            /** @description Null for a success */
            failure: components["schemas"]["WebhookFailure"] | null;
        };
        /** @enum {string} */
        WebhookFailure: "error_status" | "redirect" | "timeout" | "blocked_address" | "unknown_host" | "tls_failed" | "connection_failed";
        WebhookDeliveryPage: {
            items: components["schemas"]["WebhookDelivery"][];
            nextCursor: string | null;
        };
        ActivityEventPage: {
            items: components["schemas"]["ActivityEvent"][];
            nextCursor: string | null;
        };
        ActivityEvent: {
            id: number;
            type: components["schemas"]["EventType"];
            recordType: components["schemas"]["RecordType"];
            /** Format: uuid */
            recordId: string;
            /** @description The record's name at the time */
            recordLabel: string;
            /** @description Null for a change that the server made by itself */
            actorId: string | null;
            actorName: string | null;
            /** @description The API key through which the actor made the change */
            apiKeyName: string | null;
            changes: components["schemas"]["ActivityChange"][];
            /** Format: date-time */
            createdAt: string;
        };
        /** @enum {string} */
        EventType: "organization.created" | "organization.updated" | "user.created" | "user.invited" | "user.reinvited" | "user.joined" | "user.updated" | "user.passwordReset" | "user.passwordChanged" | "profile.created" | "profile.updated" | "profile.deleted" | "client.created" | "client.updated" | "apiKey.created" | "apiKey.revoked" | "webhook.created" | "webhook.updated" | "webhook.deleted" | "vehicle.created" | "vehicle.updated" | "absence.created" | "absence.deleted" | "reservation.created" | "reservation.updated" | "reservation.assigned" | "reservation.unassigned" | "reservation.started" | "reservation.completed" | "reservation.cancelled" | "reservation.linkCreated" | "reservation.linksRevoked" | "report.created" | "report.updated" | "report.approved" | "savedAddress.created" | "savedAddress.updated" | "savedAddress.deleted";
        /** @description For a field such as profileId, the values are the record's name, never its id */
        ActivityChange: {
            field: components["schemas"]["AuditedField"];
            previousValue: (string | number | boolean | string[]) | null;
            newValue: (string | number | boolean | string[]) | null;
        };
        /** @enum {string} */
        AuditedField: "name" | "mode" | "timeZone" | "averageSpeedKmh" | "positionRetentionDays" | "displayName" | "email" | "phone" | "profileId" | "clientId" | "isDriver" | "active" | "privileges" | "contactLabel" | "url" | "description" | "eventTypes" | "plate" | "make" | "model" | "year" | "fuel" | "seats" | "mileageKm" | "nextServiceDate" | "insuranceExpiry" | "baseStatus" | "driverId" | "fromDate" | "toDate" | "status" | "purpose" | "requesterId" | "pickupAddress" | "destAddress" | "startAt" | "endAt" | "passengers" | "notes" | "assignMode" | "vehicleId" | "cancelReason" | "startedAt" | "completedAt" | "positionShared" | "title" | "type" | "reservationId" | "endedAt" | "mileageStartKm" | "mileageEndKm" | "signatureName" | "approvedAt" | "version" | "address" | "lat" | "lng";
        NotificationPage: {
            items: components["schemas"]["Notification"][];
            nextCursor: string | null;
        };
        Notification: {
            /** Format: uuid */
            id: string;
            type: components["schemas"]["NotificationType"];
            /** @description Of all items, by type */
            counts: {
                type: components["schemas"]["NotificationItemType"];
                count: number;
            }[];
            /** @description The earliest ones, at most maxNotificationItems of x-limits */
            items: components["schemas"]["NotificationItem"][];
            target: components["schemas"]["NotificationTarget"];
            /** @description Null for a notification that time alone caused */
            actorName: string | null;
            /** Format: date-time */
            createdAt: string;
            readAt: string | null;
        };
        /** @enum {string} */
        NotificationType: "trip_assigned" | "trip_confirmed" | "trip_changed" | "trip_unassigned" | "trip_removed" | "trip_cancelled" | "trip_started" | "vehicle_needed" | "trip_not_started" | "trip_overdue" | "incident_reported" | "service_due" | "insurance_due" | "trips_updated" | "trips_late" | "vehicles_due";
        /** @enum {string} */
        NotificationItemType: "trip_assigned" | "trip_confirmed" | "trip_changed" | "trip_unassigned" | "trip_removed" | "trip_cancelled" | "trip_started" | "vehicle_needed" | "trip_not_started" | "trip_overdue" | "incident_reported" | "service_due" | "insurance_due";
        /** @description One record, as it was when the notification was sent */
        NotificationItem: {
            type: components["schemas"]["NotificationItemType"];
            reservation?: components["schemas"]["NotifiedReservation"];
            report?: components["schemas"]["NotifiedReport"];
            vehicle?: components["schemas"]["NotifiedVehicle"];
            /** @description For trip_changed */
            changes?: components["schemas"]["TripChange"][];
        };
        NotifiedReservation: {
            /** Format: uuid */
            id: string;
            number: number;
            /** Format: date-time */
            startAt: string;
            /** Format: date-time */
            endAt: string;
            pickupAddress: string;
            destAddress: string;
            plate: string | null;
            driverName: string | null;
            cancelReason: string | null;
        };
        NotifiedReport: {
            /** Format: uuid */
            id: string;
            title: string;
            authorName: string;
        };
        NotifiedVehicle: {
            /** Format: uuid */
            id: string;
            plate: string;
            make: string;
            model: string;
            /** Format: date */
            dueDate: string;
        };
        /** @enum {string} */
        TripChange: "time" | "pickup" | "destination" | "vehicle" | "driver" | "requester" | "passengers" | "purpose" | "notes";
        NotificationTarget: {
            recordType: components["schemas"]["NotificationRecordType"];
            /** @description Null for several records, or one that the caller cannot read now */
            recordId: string | null;
            /** @description The filters of the record type's list, for when recordId is null */
            filters: {
                /** Format: uuid */
                seriesId?: string;
                /** Format: date */
                date?: string;
                status?: string;
                needsAttention?: boolean;
                hasWarnings?: boolean;
            };
        };
        /** @enum {string} */
        NotificationRecordType: "reservation" | "report" | "vehicle";
        UnreadCount: {
            /** @description Counted up to maxUnreadCount of x-limits */
            count: number;
        };
        Dashboard: {
            /**
             * Format: date
             * @description Today in the organization's time zone
             */
            date: string;
            todayCounts: components["schemas"]["ReservationCounts"];
            /** @description Null for a user who does not drive */
            myTrips: components["schemas"]["MyTrips"] | null;
            /** @description Null for a user who may not list the fleet */
            fleetCounts: components["schemas"]["FleetCounts"] | null;
            needsAttention: components["schemas"]["NeedsAttention"];
        };
        ReservationCounts: {
            requested: number;
            assigned: number;
            in_progress: number;
            completed: number;
            cancelled: number;
            open: number;
            total: number;
        };
        MyTrips: {
            /** @description Without cancelled trips */
            todayCount: number;
            remainingTodayCount: number;
            /** @description The trip in progress, or the next one to start */
            nextTrip: components["schemas"]["Reservation"] | null;
        };
        Reservation: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            orgId: string;
            /** @description Unique in the organization; shown as R-1048 */
            number: number;
            clientId: string | null;
            clientName: string | null;
            /** Format: uuid */
            requesterId: string;
            requester: components["schemas"]["ReservationContact"];
            purpose: components["schemas"]["Purpose"];
            pickupAddress: string;
            pickupLat: number;
            pickupLng: number;
            destAddress: string;
            destLat: number;
            destLng: number;
            /** Format: date-time */
            startAt: string;
            /** Format: date-time */
            endAt: string;
            passengers: number;
            notes: string;
            assignMode: components["schemas"]["AssignMode"];
            seriesId: string | null;
            series: components["schemas"]["Recurrence"] | null;
            vehicleId: string | null;
            vehicle: components["schemas"]["ReservationVehicle"] | null;
            driverId: string | null;
            driver: components["schemas"]["ReservationContact"] | null;
            status: components["schemas"]["ReservationStatus"];
            cancelReason: string | null;
            /** @description Why automatic assignment found nothing */
            unassignedCause: components["schemas"]["UnassignedCause"] | null;
            /** Format: date-time */
            earliestStartAt: string;
            startedAt: string | null;
            completedAt: string | null;
            /** @description Null until the trip starts */
            positionShared: boolean | null;
            pickupReachedAt: string | null;
            distanceKm: number | null;
            progress: components["schemas"]["TripProgress"] | null;
            /** @description For the caller, whatever the time */
            allowedActions: components["schemas"]["ReservationAction"][];
            /** @description Most urgent first */
            alerts: components["schemas"]["ReservationAlert"][];
            /** Format: date-time */
            createdAt: string;
            /** Format: date-time */
            updatedAt: string;
            version: number;
        };
        ReservationContact: {
            /** Format: uuid */
            id: string;
            displayName: string;
            phone: string | null;
        };
        Recurrence: {
            /** @description Monday is 1 and Sunday is 7 */
            weekdays: number[];
            /**
             * Format: date
             * @description The last date on which an occurrence may start
             */
            endDate: string;
        };
        ReservationVehicle: {
            /** Format: uuid */
            id: string;
            plate: string;
            make: string;
            model: string;
            seats: number;
            mileageKm: number;
        };
        /** @enum {string} */
        ReservationStatus: "requested" | "assigned" | "in_progress" | "completed" | "cancelled";
        /** @enum {string} */
        UnassignedCause: "vehicles_booked" | "vehicles_service_day" | "not_enough_seats" | "no_vehicles" | "drivers_booked" | "drivers_absent" | "no_drivers";
        TripProgress: {
            lat: number;
            lng: number;
            /** Format: date-time */
            recordedAt: string;
            speedKmh: number | null;
            /** @description Clockwise from north. Null until the vehicle moves */
            headingDegrees: number | null;
            nextStop: components["schemas"]["TripStop"];
            /** @description An estimate, to nextStop */
            remainingKm: number;
            /**
             * Format: date-time
             * @description At nextStop
             */
            estimatedArrivalAt: string;
            /** @description From 0 until the pickup to 1 at the destination */
            fractionDone: number;
        };
        /** @enum {string} */
        TripStop: "pickup" | "destination";
        /** @enum {string} */
        ReservationAction: "edit" | "assign" | "unassign" | "cancel" | "start" | "complete" | "addReport";
        FleetCounts: {
            available: number;
            in_use: number;
            maintenance: number;
            retired: number;
            total: number;
        };
        NeedsAttention: {
            /** @description The most urgent of GET /reservations?needsAttention=true */
            reservations: components["schemas"]["Reservation"][];
            reservationCount: number;
            /** @description The soonest due of GET /vehicles?hasWarnings=true */
            vehicles: components["schemas"]["Vehicle"][];
            vehicleCount: number;
        };
        Vehicle: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            orgId: string;
            plate: string;
            make: string;
            model: string;
            year: number;
            fuel: components["schemas"]["Fuel"];
            /** @description Includes the driver's seat */
            seats: number;
            mileageKm: number;
            nextServiceDate: string | null;
            insuranceExpiry: string | null;
            status: components["schemas"]["VehicleStatus"];
            /** @description The status that was set by hand, which applies outside a trip */
            baseStatus: components["schemas"]["VehicleBaseStatus"];
            /** @description Null without fleet.track */
            lastLat: number | null;
            /** @description Null without fleet.track */
            lastLng: number | null;
            lastSeenAt: string | null;
            warnings: components["schemas"]["VehicleWarning"][];
        };
        /** @enum {string} */
        VehicleWarning: "insurance_expired" | "service_overdue" | "insurance_due" | "service_due";
        TripTrends: {
            /** @description Up to today, without cancelled trips. A trip across midnight counts on both days */
            tripsPerDay: {
                /** Format: date */
                date: string;
                count: number;
            }[];
            /** @description Of the trips that were due from 6 days before today */
            starts: {
                startedCount: number;
                /** @description Started less than 10 minutes late */
                onTimeCount: number;
            };
        };
        Statistics: {
            totals: components["schemas"]["StatisticsFigures"];
            bucketUnit: components["schemas"]["BucketUnit"];
            /** @description Cover the period. The first and the last may be partial */
            buckets: components["schemas"]["StatisticsBucket"][];
            /** @description Null unless the caller may read the fleet and every reservation */
            fleet: {
                /** @description From actual start to actual end, within the period */
                tripHours: number;
                /** @description tripHours over the elapsed hours in the fleet. Null without such hours */
                utilization: number | null;
                /** @description By plate */
                vehicles: components["schemas"]["VehicleStatistics"][];
            } | null;
            /** @description Those with a reservation, by name, then null for no client. Null in internal mode */
            clients: components["schemas"]["ClientStatistics"][] | null;
        };
        StatisticsFigures: {
            /** @description Planned to start in the period, in any status */
            reservationCount: number;
            /** @description Completed */
            tripCount: number;
            /** @description Cancelled, and not unserved */
            cancelledCount: number;
            /** @description Without a vehicle after its start: still requested, or cancelled since */
            unservedCount: number;
            /** @description Neither completed, cancelled nor unserved */
            openCount: number;
            /** @description Of the completed trips */
            passengerCount: number;
            /** @description Of the completed trips. Null when none of them has a distance */
            distanceKm: number | null;
            /** @description Completed without a distance */
            unmeasuredTripCount: number;
            startedCount: number;
            /** @description Started less than 10 minutes late */
            onTimeCount: number;
            /** @description Null without a started trip */
            onTimeRatio: number | null;
        };
        /** @enum {string} */
        BucketUnit: "day" | "week" | "month";
        StatisticsBucket: {
            /** @description Planned to start in the period, in any status */
            reservationCount: number;
            /** @description Completed */
            tripCount: number;
            /** @description Cancelled, and not unserved */
            cancelledCount: number;
            /** @description Without a vehicle after its start: still requested, or cancelled since */
            unservedCount: number;
            /** @description Neither completed, cancelled nor unserved */
            openCount: number;
            /** @description Of the completed trips */
            passengerCount: number;
            /** @description Of the completed trips. Null when none of them has a distance */
            distanceKm: number | null;
            /** @description Completed without a distance */
            unmeasuredTripCount: number;
            startedCount: number;
            /** @description Started less than 10 minutes late */
            onTimeCount: number;
            /** @description Null without a started trip */
            onTimeRatio: number | null;
            /** Format: date */
            fromDate: string;
            /** Format: date */
            toDate: string;
        };
        VehicleStatistics: {
            /** @description Planned to start in the period, in any status */
            reservationCount: number;
            /** @description Completed */
            tripCount: number;
            /** @description Cancelled, and not unserved */
            cancelledCount: number;
            /** @description Without a vehicle after its start: still requested, or cancelled since */
            unservedCount: number;
            /** @description Neither completed, cancelled nor unserved */
            openCount: number;
            /** @description Of the completed trips */
            passengerCount: number;
            /** @description Of the completed trips. Null when none of them has a distance */
            distanceKm: number | null;
            /** @description Completed without a distance */
            unmeasuredTripCount: number;
            startedCount: number;
            /** @description Started less than 10 minutes late */
            onTimeCount: number;
            /** @description Null without a started trip */
            onTimeRatio: number | null;
            /** Format: uuid */
            id: string;
            plate: string;
            make: string;
            model: string;
            /** @description From actual start to actual end, within the period */
            tripHours: number;
            /** @description tripHours over the elapsed hours in the fleet. Null without such hours */
            utilization: number | null;
        };
        ClientStatistics: {
            /** @description Planned to start in the period, in any status */
            reservationCount: number;
            /** @description Completed */
            tripCount: number;
            /** @description Cancelled, and not unserved */
            cancelledCount: number;
            /** @description Without a vehicle after its start: still requested, or cancelled since */
            unservedCount: number;
            /** @description Neither completed, cancelled nor unserved */
            openCount: number;
            /** @description Of the completed trips */
            passengerCount: number;
            /** @description Of the completed trips. Null when none of them has a distance */
            distanceKm: number | null;
            /** @description Completed without a distance */
            unmeasuredTripCount: number;
            startedCount: number;
            /** @description Started less than 10 minutes late */
            onTimeCount: number;
            /** @description Null without a started trip */
            onTimeRatio: number | null;
            id: string | null;
            name: string | null;
        };
        VehiclePage: {
            items: components["schemas"]["Vehicle"][];
            nextCursor: string | null;
        };
        ImportResult: {
            sheet: string | null;
            createdCount: number;
            updatedCount: number;
            unchangedCount: number;
            /** @description Rows with an error, which are left out */
            rejectedCount: number;
            errorCount: number;
            /** @description The first 20000, by row */
            errors: components["schemas"]["ImportRowError"][];
            /** @description The first 50 created and 50 updated records */
            preview: {
                row: number;
                values: {
                    [key: string]: string | number | boolean | null;
                };
                previousValues: {
                    [key: string]: string | number | boolean | null;
                } | null;
            }[];
            /** @description Assigned trips that an updated vehicle or driver cannot take. Null in a dry run */
            affectedTripCount: number | null;
        };
        ImportRowError: {
            /** @description As a spreadsheet program numbers it */
            row: number;
            /** @description The header, or the field's name when the file has no such column */
            column: string | null;
            field: string | null;
            code: components["schemas"]["ImportErrorCode"];
            value: string | null;
            details: {
                firstRow?: number;
                min?: number;
                max?: number;
                choices?: string[];
            };
            /** @description Technical English. Apps translate `code` */
            message: string;
        };
        /** @enum {string} */
        ImportErrorCode: "required" | "missing_column" | "duplicate_key" | "extra_cells" | "invalid_text" | "too_long" | "invalid_number" | "out_of_range" | "invalid_date" | "ambiguous_date" | "unknown_choice" | "invalid_email" | "invalid_phone" | "unknown_profile" | "unknown_client" | "client_deactivated" | "client_user_cannot_drive" | "privilege_not_held" | "session_required" | "email_taken" | "last_administrator";
        ImportColumns: {
            /** @description Null for CSV */
            sheet: string | null;
            sheets: string[];
            headerRow: number;
            rowCount: number;
            columns: {
                letter: string;
                header: string;
                samples: string[];
                emptyCount: number;
            }[];
            /** @description The first is the key that identifies a record */
            fields: {
                name: string;
                /** @description The letter of the column whose header names the field */
                column: string | null;
                /** @description For a new record */
                isRequired: boolean;
                acceptsDefault: boolean;
            }[];
        };
        UserImportResult: {
            sheet: string | null;
            createdCount: number;
            updatedCount: number;
            unchangedCount: number;
            /** @description Rows with an error, which are left out */
            rejectedCount: number;
            errorCount: number;
            /** @description The first 20000, by row */
            errors: components["schemas"]["ImportRowError"][];
            /** @description The first 50 created and 50 updated records */
            preview: {
                row: number;
                values: {
                    [key: string]: string | number | boolean | null;
                };
                previousValues: {
                    [key: string]: string | number | boolean | null;
                } | null;
            }[];
            /** @description Assigned trips that an updated vehicle or driver cannot take. Null in a dry run */
            affectedTripCount: number | null;
            invitedCount: number;
            /** @description Users whom sendInvites would invite */
            uninvitedCount: number;
        };
        AbsencePage: {
            items: components["schemas"]["Absence"][];
            nextCursor: string | null;
        };
        Absence: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            driverId: string;
            /**
             * Format: date
             * @description The first day, in the organization's time zone
             */
            fromDate: string;
            /**
             * Format: date
             * @description The last day
             */
            toDate: string;
            driverName: string;
        };
        ReservationPage: {
            items: components["schemas"]["Reservation"][];
            nextCursor: string | null;
        };
        TimelinePage: {
            items: components["schemas"]["TimelineEntry"][];
            nextCursor: string | null;
        };
        TimelineEntry: {
            id: number;
            /** @description The event type, such as reservation.assigned */
            type: string;
            /**
             * Format: date-time
             * @description For a start or an end, the time of the driver's tap
             */
            occurredAt: string;
            /** @description Null for automatic assignment */
            actorName: string | null;
            /** @description The API key through which the actor made the change */
            apiKeyName: string | null;
            changedFields: string[];
            /** @description The vehicle that the event assigned */
            vehiclePlate: string | null;
            /** @description The driver that the event assigned */
            driverName: string | null;
            cancelReason: string | null;
        };
        TravelEstimate: {
            distanceKm: number;
            durationMinutes: number;
            /** @description The duration rounded up to a quarter of an hour, at most 24 hours */
            suggestedWindowMinutes: number;
        };
        SeriesResult: {
            /**
             * Format: uuid
             * @description The seriesId of its occurrences
             */
            id: string;
            /** @description Monday is 1 and Sunday is 7 */
            weekdays: number[];
            /**
             * Format: date
             * @description The last date on which an occurrence may start
             */
            endDate: string;
            /** @description The first occurrence, or the one in the path */
            reservation: components["schemas"]["Reservation"];
            /** @description How many occurrences the request covered */
            occurrenceCount: number;
            assignedCount: number;
            /** @description The covered occurrences for which automatic assignment found nothing, by date */
            unassigned: components["schemas"]["UnassignedOccurrence"][];
        };
        UnassignedOccurrence: {
            /** Format: uuid */
            reservationId: string;
            /** Format: date */
            date: string;
            cause: components["schemas"]["UnassignedCause"];
        };
        Candidates: {
            suggestion: {
                vehicle: components["schemas"]["VehicleCandidate"];
                driver: components["schemas"]["DriverCandidate"];
            } | null;
            /** @description Why there is no suggestion */
            unassignedCause: components["schemas"]["UnassignedCause"] | null;
            vehicles: components["schemas"]["VehicleCandidate"][];
            vehicleCounts: components["schemas"]["CandidateCounts"];
            drivers: components["schemas"]["DriverCandidate"][];
            driverCounts: components["schemas"]["CandidateCounts"];
        };
        VehicleCandidate: {
            /** Format: uuid */
            id: string;
            plate: string;
            make: string;
            model: string;
            /** @description Includes the driver's seat */
            seats: number;
            fuel: components["schemas"]["Fuel"];
            mileageKm: number;
            nextServiceDate: string | null;
            insuranceExpiry: string | null;
            bookedUntil: string | null;
            /** @description The start of the next trip, when it follows within 24 hours */
            freeUntil: string | null;
            warnings: components["schemas"]["CandidateWarning"][];
            /** @description In a straight line from the last position to the pickup */
            distanceKm: number | null;
            unavailableReason: components["schemas"]["VehicleUnavailableReason"] | null;
        };
        /** @enum {string} */
        CandidateWarning: "finished_early" | "previous_trip_too_far" | "next_trip_too_far" | "not_joined" | "insurance_expired" | "service_overdue" | "insurance_due" | "service_due";
        /** @enum {string} */
        VehicleUnavailableReason: "booked" | "service_day" | "not_enough_seats" | "maintenance" | "retired";
        DriverCandidate: {
            /** Format: uuid */
            id: string;
            displayName: string;
            bookedUntil: string | null;
            /** @description The start of the next trip, when it follows within 24 hours */
            freeUntil: string | null;
            warnings: components["schemas"]["CandidateWarning"][];
            /** @description On the day that the reservation starts */
            bookedMinutes: number;
            absentUntil: string | null;
            unavailableReason: components["schemas"]["DriverUnavailableReason"] | null;
        };
        /** @enum {string} */
        DriverUnavailableReason: "booked" | "absent" | "inactive";
        CandidateCounts: {
            available: number;
            unavailable: number;
        };
        Reassignment: {
            reassigned: components["schemas"]["Reservation"][];
            /** @description These keep their vehicle, their driver and their alert */
            unresolved: {
                reservation: components["schemas"]["Reservation"];
                cause: components["schemas"]["UnassignedCause"];
            }[];
        };
        CreatedDayPlan: {
            /** Format: uuid */
            id: string;
        };
        /** @description While pending or failed, the lists are empty and the metrics are null */
        DayPlan: {
            /** Format: uuid */
            id: string;
            /** Format: date */
            date: string;
            status: components["schemas"]["DayPlanStatus"];
            /** Format: date-time */
            createdAt: string;
            /** @description In start order */
            unservedTrips: components["schemas"]["DayPlanUnservedTrip"][];
            /** @description In start order */
            changes: components["schemas"]["DayPlanChange"][];
            /** @description Every trip that has a vehicle in the proposal, changed or not */
            assignments: {
                /** Format: uuid */
                reservationId: string;
                /** Format: uuid */
                vehicleId: string;
                /** Format: uuid */
                driverId: string;
            }[];
            currentMetrics: components["schemas"]["DayPlanMetrics"] | null;
            proposedMetrics: components["schemas"]["DayPlanMetrics"] | null;
        };
        /** @enum {string} */
        DayPlanStatus: "pending" | "ready" | "applied" | "failed";
        DayPlanUnservedTrip: {
            /** Format: uuid */
            reservationId: string;
            number: number;
            /** Format: date-time */
            startAt: string;
            /** Format: date-time */
            endAt: string;
            passengers: number;
            cause: components["schemas"]["UnservedCause"];
            /** @description Applying the plan takes its vehicle and driver away */
            wasAssigned: boolean;
        };
        /** @enum {string} */
        UnservedCause: "vehicles_booked" | "vehicles_service_day" | "not_enough_seats" | "no_vehicles" | "drivers_booked" | "drivers_absent" | "no_drivers" | "due_soon" | "vehicles_too_far" | "drivers_too_far" | "requester_unavailable";
        DayPlanChange: {
            /** Format: uuid */
            reservationId: string;
            number: number;
            /** Format: date-time */
            startAt: string;
            /** Format: date-time */
            endAt: string;
            passengers: number;
            /** @description Null when the trip was unassigned */
            previous: components["schemas"]["DayPlanAssignees"] | null;
            /** @description Null when the plan unassigns it; see unservedTrips */
            proposed: components["schemas"]["DayPlanAssignees"] | null;
            /** @description Of the leg to this pickup */
            emptyKmChange: number;
        };
        DayPlanAssignees: {
            /** Format: uuid */
            vehicleId: string;
            plate: string;
            /** Format: uuid */
            driverId: string;
            driverName: string;
        };
        /** @description Of the trips that start on the date and have not started yet */
        DayPlanMetrics: {
            /** @description Assigned, fit and reachable in time */
            servedCount: number;
            assignedCount: number;
            unassignedCount: number;
            /** @description Pickups that the vehicle or the driver cannot reach in time */
            unreachableCount: number;
            emptyKm: number;
            vehicleCount: number;
        };
        Schedule: {
            /** Format: date */
            date: string;
            /** Format: date-time */
            startAt: string;
            /** Format: date-time */
            endAt: string;
            /** @description By plate. A retired one only when it has a trip */
            vehicles: components["schemas"]["ScheduleVehicle"][];
            /** @description By name. A former one only when they have a trip */
            drivers: components["schemas"]["ScheduleDriver"][];
            /** @description Those that touch the day and are not cancelled, in start order */
            trips: components["schemas"]["ScheduleTrip"][];
        };
        ScheduleVehicle: {
            /** Format: uuid */
            id: string;
            plate: string;
            make: string;
            model: string;
            /** @description Includes the driver's seat */
            seats: number;
            status: components["schemas"]["VehicleStatus"];
            unavailableReason: ("maintenance" | "retired" | "service_day") | null;
        };
        ScheduleDriver: {
            /** Format: uuid */
            id: string;
            displayName: string;
            unavailableReason: ("inactive" | "absent") | null;
        };
        ScheduleTrip: {
            /** Format: uuid */
            id: string;
            /** @description Unique in the organization; shown as R-1048 */
            number: number;
            version: number;
            status: components["schemas"]["ReservationStatus"];
            purpose: components["schemas"]["Purpose"];
            passengers: number;
            clientName: string | null;
            pickupAddress: string;
            destAddress: string;
            /** Format: date-time */
            startAt: string;
            /** Format: date-time */
            endAt: string;
            vehicleId: string | null;
            driverId: string | null;
            /** @description Why automatic assignment found nothing */
            unassignedCause: components["schemas"]["UnassignedCause"] | null;
            /**
             * Format: date-time
             * @description Differs from endAt once the trip is completed or overdue
             */
            occupiedUntil: string;
            vehicleLeg: components["schemas"]["ScheduleLeg"] | null;
            driverLeg: components["schemas"]["ScheduleLeg"] | null;
        };
        /** @description The estimated drive from the previous trip. Only an assigned trip that follows another has one */
        ScheduleLeg: {
            emptyKm: number;
            travelMinutes: number;
            isReachable: boolean;
        };
        TrackingLinkStatus: {
            /** @description The links that are valid now */
            linkCount: number;
            /** @description Of the oldest valid link */
            firstCreatedAt: string | null;
            canCreate: boolean;
            canRevoke: boolean;
        };
        TrackingLink: {
            /** @description Returned only once */
            token: string;
            /** @description The passenger's page */
            url: string;
            /** Format: date-time */
            createdAt: string;
        };
        TrackedTrip: {
            status: components["schemas"]["ReservationStatus"];
            pickupAddress: string;
            pickupLat: number;
            pickupLng: number;
            destAddress: string;
            destLat: number;
            destLng: number;
            /** Format: date-time */
            startAt: string;
            /** Format: date-time */
            endAt: string;
            pickupReachedAt: string | null;
            completedAt: string | null;
            /** @description Null until the trip starts */
            positionShared: boolean | null;
            /** @description The organization's */
            timeZone: string;
            vehicle: {
                plate: string;
                make: string;
                model: string;
            } | null;
            driverFirstName: string | null;
            /** @description Null unless the trip is in progress and shares a position */
            progress: {
                lat: number;
                lng: number;
                /** Format: date-time */
                recordedAt: string;
                /** @description Clockwise from north. Null until the vehicle moves */
                headingDegrees: number | null;
                nextStop: components["schemas"]["TripStop"];
                /** @description An estimate, to nextStop */
                remainingKm: number;
                /**
                 * Format: date-time
                 * @description At nextStop
                 */
                estimatedArrivalAt: string;
                /** @description From 0 until the pickup to 1 at the destination */
                fractionDone: number;
            } | null;
        };
        ReportPage: {
            items: components["schemas"]["Report"][];
            nextCursor: string | null;
        };
        Report: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            orgId: string;
            /** Format: uuid */
            authorId: string;
            authorName: string;
            version: number;
            /**
             * Format: uuid
             * @description Who saved this version
             */
            editorId: string;
            editorName: string;
            /**
             * Format: date-time
             * @description When the server received this version
             */
            updatedAt: string;
            reservationId: string | null;
            reservation: components["schemas"]["ReportReservation"] | null;
            title: string;
            type: components["schemas"]["ReportType"];
            body: string;
            /** Format: date-time */
            startedAt: string;
            endedAt: string | null;
            mileageStartKm: number | null;
            mileageEndKm: number | null;
            photoIds: string[];
            /** @description In the order of photoIds */
            photos: components["schemas"]["Photo"][];
            signatureName: string | null;
            /** Format: date-time */
            createdAt: string;
            /** @description From the server: pending while a photo is missing, else synced */
            syncState: components["schemas"]["SyncState"];
            approval: components["schemas"]["ReportApproval"] | null;
            allowedActions: components["schemas"]["ReportAction"][];
        };
        ReportReservation: {
            /** Format: uuid */
            id: string;
            number: number;
            plate: string | null;
        };
        Photo: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            reportId: string;
            isUploaded: boolean;
            /** @description Null until the photo is uploaded, like height and remoteUrl */
            width: number | null;
            height: number | null;
            /** @description Needs the bearer token */
            remoteUrl: string | null;
        };
        /** @enum {string} */
        SyncState: "local" | "pending" | "synced" | "conflict";
        ReportApproval: {
            /** Format: uuid */
            approverId: string;
            approverName: string;
            /** Format: date-time */
            approvedAt: string;
            /** @description The version that was approved */
            version: number;
        };
        /** @enum {string} */
        ReportAction: "edit" | "approve";
        ReportVersionPage: {
            items: components["schemas"]["ReportVersion"][];
            nextCursor: string | null;
        };
        ReportVersion: {
            version: number;
            /**
             * Format: uuid
             * @description Who saved this version
             */
            editorId: string;
            editorName: string;
            /**
             * Format: date-time
             * @description When the server received this version
             */
            updatedAt: string;
            reservationId: string | null;
            reservation: components["schemas"]["ReportReservation"] | null;
            title: string;
            type: components["schemas"]["ReportType"];
            body: string;
            /** Format: date-time */
            startedAt: string;
            endedAt: string | null;
            mileageStartKm: number | null;
            mileageEndKm: number | null;
            photoIds: string[];
            /** @description In the order of photoIds */
            photos: components["schemas"]["Photo"][];
            signatureName: string | null;
        };
        Statement: {
            /** Format: uuid */
            clientId: string;
            clientName: string;
            month: string;
            /** @description The completed trips whose startAt is in the month */
            tripCount: number;
            passengerCount: number;
            /** @description The sum of the known distances. Null when there is none */
            distanceKm: number | null;
            unknownDistanceCount: number;
            /** @description Trips of the month that may still be completed. They are in no total */
            openTripCount: number;
        };
        AddressResultList: {
            items: components["schemas"]["AddressResult"][];
        };
        AddressResult: {
            kind: components["schemas"]["AddressKind"];
            /** @description The full text, as a reservation stores it */
            label: string;
            /** @description The first line of a result row */
            primaryText: string;
            /** @description The second line of a result row; may be empty */
            secondaryText: string;
            lat: number;
            lng: number;
        };
        /** @enum {string} */
        AddressKind: "saved" | "recent" | "address" | "street" | "town";
        SavedAddressPage: {
            items: components["schemas"]["SavedAddress"][];
            nextCursor: string | null;
        };
        SavedAddress: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            orgId: string;
            name: string;
            address: string;
            lat: number;
            lng: number;
            clientId: string | null;
            clientName: string | null;
        };
        Basemap: {
            /** @description The area of /api/basemap.pmtiles. Null when the server has no basemap */
            bounds: {
                west: number;
                south: number;
                east: number;
                north: number;
            } | null;
        };
        StreamEvent: {
            /** @constant */
            event: "ready";
            data: Record<string, never>;
        } | {
            /** @constant */
            event: "heartbeat";
            data: Record<string, never>;
        } | {
            /** @constant */
            event: "record.updated";
            data: components["schemas"]["RecordUpdate"];
        } | {
            /** @constant */
            event: "vehicles.updated";
            data: components["schemas"]["VehiclePositionList"];
        } | {
            /** @constant */
            event: "positions.updated";
            data: {
                items: components["schemas"]["LivePosition"][];
            };
        };
        RecordUpdate: {
            /** @description Such as reservation.assigned */
            type: string;
            /** Format: uuid */
            id: string;
        };
        LivePosition: {
            /** Format: uuid */
            vehicleId: string;
            /** @description Null when the caller may not read the reservation */
            reservationId: string | null;
            pickupReachedAt: string | null;
            lat: number;
            lng: number;
            speedKmh: number | null;
            /** @description Clockwise from north. Null until the vehicle moves */
            headingDegrees: number | null;
            /** Format: date-time */
            recordedAt: string;
        };
        WebhookPayloadOutput: {
            type: components["schemas"]["WebhookEventType"] | "webhook.test";
            /**
             * Format: date-time
             * @description When the event occurred
             */
            timestamp: string;
            data: {
                /**
                 * Format: uuid
                 * @description The record's id. For a test, the webhook's
                 */
                id: string;
            };
        };
    };
    responses: never;
    parameters: never;
    requestBodies: never;
    headers: never;
    pathItems: never;
}
export type PingBatch = components['schemas']['PingBatch'];
export type Ping = components['schemas']['Ping'];
export type SignUp = components['schemas']['SignUp'];
export type Language = components['schemas']['Language'];
export type SignIn = components['schemas']['SignIn'];
export type RequestReset = components['schemas']['RequestReset'];
export type SetPassword = components['schemas']['SetPassword'];
export type ChangePassword = components['schemas']['ChangePassword'];
export type UpdateAccount = components['schemas']['UpdateAccount'];
export type CreateOrganization = components['schemas']['CreateOrganization'];
export type OrganizationMode = components['schemas']['OrganizationMode'];
export type UpdateOrganization = components['schemas']['UpdateOrganization'];
export type UserStatus = components['schemas']['UserStatus'];
export type CreateUser = components['schemas']['CreateUser'];
export type UpdateUser = components['schemas']['UpdateUser'];
export type CreateProfile = components['schemas']['CreateProfile'];
export type Privilege = components['schemas']['Privilege'];
export type UpdateProfile = components['schemas']['UpdateProfile'];
export type CreateClient = components['schemas']['CreateClient'];
export type UpdateClient = components['schemas']['UpdateClient'];
export type ApiKeyStatus = components['schemas']['ApiKeyStatus'];
export type CreateApiKey = components['schemas']['CreateApiKey'];
export type CreateWebhook = components['schemas']['CreateWebhook'];
export type WebhookEventType = components['schemas']['WebhookEventType'];
export type UpdateWebhook = components['schemas']['UpdateWebhook'];
export type WebhookDeliveryStatus = components['schemas']['WebhookDeliveryStatus'];
export type RecordType = components['schemas']['RecordType'];
export type VehicleStatus = components['schemas']['VehicleStatus'];
export type CreateVehicle = components['schemas']['CreateVehicle'];
export type Fuel = components['schemas']['Fuel'];
export type VehicleBaseStatus = components['schemas']['VehicleBaseStatus'];
export type UpdateVehicle = components['schemas']['UpdateVehicle'];
export type DateOrder = components['schemas']['DateOrder'];
export type SpreadsheetFormat = components['schemas']['SpreadsheetFormat'];
export type CreateAbsence = components['schemas']['CreateAbsence'];
export type ReservationAlert = components['schemas']['ReservationAlert'];
export type CreateReservation = components['schemas']['CreateReservation'];
export type Purpose = components['schemas']['Purpose'];
export type AssignMode = components['schemas']['AssignMode'];
export type UpdateReservation = components['schemas']['UpdateReservation'];
export type CancelReservation = components['schemas']['CancelReservation'];
export type CreateSeries = components['schemas']['CreateSeries'];
export type AssignReservation = components['schemas']['AssignReservation'];
export type ReservationVersion = components['schemas']['ReservationVersion'];
export type ReassignReservations = components['schemas']['ReassignReservations'];
export type CreateDayPlan = components['schemas']['CreateDayPlan'];
export type MoveReservation = components['schemas']['MoveReservation'];
export type StartTrip = components['schemas']['StartTrip'];
export type CompleteTrip = components['schemas']['CompleteTrip'];
export type PositionSharing = components['schemas']['PositionSharing'];
export type ReportType = components['schemas']['ReportType'];
export type SaveReport = components['schemas']['SaveReport'];
export type ApproveReport = components['schemas']['ApproveReport'];
export type PhotoSize = components['schemas']['PhotoSize'];
export type StatementFormat = components['schemas']['StatementFormat'];
export type CreateSavedAddress = components['schemas']['CreateSavedAddress'];
export type UpdateSavedAddress = components['schemas']['UpdateSavedAddress'];
export type WebhookPayload = components['schemas']['WebhookPayload'];
export type PingBatchResult = components['schemas']['PingBatchResult'];
export type PingRejectionCode = components['schemas']['PingRejectionCode'];
export type Error = components['schemas']['Error'];
export type ErrorCode = components['schemas']['ErrorCode'];
export type VehiclePositionList = components['schemas']['VehiclePositionList'];
export type VehiclePosition = components['schemas']['VehiclePosition'];
export type VehicleTrip = components['schemas']['VehicleTrip'];
export type Track = components['schemas']['Track'];
export type TrackPoint = components['schemas']['TrackPoint'];
export type SignUpStatus = components['schemas']['SignUpStatus'];
export type Session = components['schemas']['Session'];
export type User = components['schemas']['User'];
export type Account = components['schemas']['Account'];
export type Organization = components['schemas']['Organization'];
export type UserPage = components['schemas']['UserPage'];
export type ManagedUser = components['schemas']['ManagedUser'];
export type Invite = components['schemas']['Invite'];
export type PersonPage = components['schemas']['PersonPage'];
export type Person = components['schemas']['Person'];
export type ProfilePage = components['schemas']['ProfilePage'];
export type Profile = components['schemas']['Profile'];
export type ClientPage = components['schemas']['ClientPage'];
export type Client = components['schemas']['Client'];
export type ApiKeyPage = components['schemas']['ApiKeyPage'];
export type ApiKey = components['schemas']['ApiKey'];
export type CreatedApiKey = components['schemas']['CreatedApiKey'];
export type WebhookPage = components['schemas']['WebhookPage'];
export type Webhook = components['schemas']['Webhook'];
export type CreatedWebhook = components['schemas']['CreatedWebhook'];
export type WebhookDelivery = components['schemas']['WebhookDelivery'];
export type WebhookAttempt = components['schemas']['WebhookAttempt'];
export type WebhookFailure = components['schemas']['WebhookFailure'];
export type WebhookDeliveryPage = components['schemas']['WebhookDeliveryPage'];
export type ActivityEventPage = components['schemas']['ActivityEventPage'];
export type ActivityEvent = components['schemas']['ActivityEvent'];
export type EventType = components['schemas']['EventType'];
export type ActivityChange = components['schemas']['ActivityChange'];
export type AuditedField = components['schemas']['AuditedField'];
export type NotificationPage = components['schemas']['NotificationPage'];
export type Notification = components['schemas']['Notification'];
export type NotificationType = components['schemas']['NotificationType'];
export type NotificationItemType = components['schemas']['NotificationItemType'];
export type NotificationItem = components['schemas']['NotificationItem'];
export type NotifiedReservation = components['schemas']['NotifiedReservation'];
export type NotifiedReport = components['schemas']['NotifiedReport'];
export type NotifiedVehicle = components['schemas']['NotifiedVehicle'];
export type TripChange = components['schemas']['TripChange'];
export type NotificationTarget = components['schemas']['NotificationTarget'];
export type NotificationRecordType = components['schemas']['NotificationRecordType'];
export type UnreadCount = components['schemas']['UnreadCount'];
export type Dashboard = components['schemas']['Dashboard'];
export type ReservationCounts = components['schemas']['ReservationCounts'];
export type MyTrips = components['schemas']['MyTrips'];
export type Reservation = components['schemas']['Reservation'];
export type ReservationContact = components['schemas']['ReservationContact'];
export type Recurrence = components['schemas']['Recurrence'];
export type ReservationVehicle = components['schemas']['ReservationVehicle'];
export type ReservationStatus = components['schemas']['ReservationStatus'];
export type UnassignedCause = components['schemas']['UnassignedCause'];
export type TripProgress = components['schemas']['TripProgress'];
export type TripStop = components['schemas']['TripStop'];
export type ReservationAction = components['schemas']['ReservationAction'];
export type FleetCounts = components['schemas']['FleetCounts'];
export type NeedsAttention = components['schemas']['NeedsAttention'];
export type Vehicle = components['schemas']['Vehicle'];
export type VehicleWarning = components['schemas']['VehicleWarning'];
export type TripTrends = components['schemas']['TripTrends'];
export type Statistics = components['schemas']['Statistics'];
export type StatisticsFigures = components['schemas']['StatisticsFigures'];
export type BucketUnit = components['schemas']['BucketUnit'];
export type StatisticsBucket = components['schemas']['StatisticsBucket'];
export type VehicleStatistics = components['schemas']['VehicleStatistics'];
export type ClientStatistics = components['schemas']['ClientStatistics'];
export type VehiclePage = components['schemas']['VehiclePage'];
export type ImportResult = components['schemas']['ImportResult'];
export type ImportRowError = components['schemas']['ImportRowError'];
export type ImportErrorCode = components['schemas']['ImportErrorCode'];
export type ImportColumns = components['schemas']['ImportColumns'];
export type UserImportResult = components['schemas']['UserImportResult'];
export type AbsencePage = components['schemas']['AbsencePage'];
export type Absence = components['schemas']['Absence'];
export type ReservationPage = components['schemas']['ReservationPage'];
export type TimelinePage = components['schemas']['TimelinePage'];
export type TimelineEntry = components['schemas']['TimelineEntry'];
export type TravelEstimate = components['schemas']['TravelEstimate'];
export type SeriesResult = components['schemas']['SeriesResult'];
export type UnassignedOccurrence = components['schemas']['UnassignedOccurrence'];
export type Candidates = components['schemas']['Candidates'];
export type VehicleCandidate = components['schemas']['VehicleCandidate'];
export type CandidateWarning = components['schemas']['CandidateWarning'];
export type VehicleUnavailableReason = components['schemas']['VehicleUnavailableReason'];
export type DriverCandidate = components['schemas']['DriverCandidate'];
export type DriverUnavailableReason = components['schemas']['DriverUnavailableReason'];
export type CandidateCounts = components['schemas']['CandidateCounts'];
export type Reassignment = components['schemas']['Reassignment'];
export type CreatedDayPlan = components['schemas']['CreatedDayPlan'];
export type DayPlan = components['schemas']['DayPlan'];
export type DayPlanStatus = components['schemas']['DayPlanStatus'];
export type DayPlanUnservedTrip = components['schemas']['DayPlanUnservedTrip'];
export type UnservedCause = components['schemas']['UnservedCause'];
export type DayPlanChange = components['schemas']['DayPlanChange'];
export type DayPlanAssignees = components['schemas']['DayPlanAssignees'];
export type DayPlanMetrics = components['schemas']['DayPlanMetrics'];
export type Schedule = components['schemas']['Schedule'];
export type ScheduleVehicle = components['schemas']['ScheduleVehicle'];
export type ScheduleDriver = components['schemas']['ScheduleDriver'];
export type ScheduleTrip = components['schemas']['ScheduleTrip'];
export type ScheduleLeg = components['schemas']['ScheduleLeg'];
export type TrackingLinkStatus = components['schemas']['TrackingLinkStatus'];
export type TrackingLink = components['schemas']['TrackingLink'];
export type TrackedTrip = components['schemas']['TrackedTrip'];
export type ReportPage = components['schemas']['ReportPage'];
export type Report = components['schemas']['Report'];
export type ReportReservation = components['schemas']['ReportReservation'];
export type Photo = components['schemas']['Photo'];
export type SyncState = components['schemas']['SyncState'];
export type ReportApproval = components['schemas']['ReportApproval'];
export type ReportAction = components['schemas']['ReportAction'];
export type ReportVersionPage = components['schemas']['ReportVersionPage'];
export type ReportVersion = components['schemas']['ReportVersion'];
export type Statement = components['schemas']['Statement'];
export type AddressResultList = components['schemas']['AddressResultList'];
export type AddressResult = components['schemas']['AddressResult'];
export type AddressKind = components['schemas']['AddressKind'];
export type SavedAddressPage = components['schemas']['SavedAddressPage'];
export type SavedAddress = components['schemas']['SavedAddress'];
export type Basemap = components['schemas']['Basemap'];
export type StreamEvent = components['schemas']['StreamEvent'];
export type RecordUpdate = components['schemas']['RecordUpdate'];
export type LivePosition = components['schemas']['LivePosition'];
export type WebhookPayloadOutput = components['schemas']['WebhookPayloadOutput'];
export type $defs = Record<string, never>;
export interface operations {
    storePings: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PingBatch"];
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PingBatchResult"];
                };
            };
            /** @description Refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    listVehiclePositions: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["VehiclePositionList"];
                };
            };
            /** @description Refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    getTrack: {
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
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Track"];
                };
            };
            /** @description Refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    checkHealth: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    getSignUpStatus: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SignUpStatus"];
                };
            };
            /** @description Refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    signUp: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["SignUp"];
            };
        };
        responses: {
            /** @description Success */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Session"];
                };
            };
            /** @description Refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    signIn: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["SignIn"];
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Session"];
                };
            };
            /** @description Refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    signOut: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    requestPasswordReset: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["RequestReset"];
            };
        };
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    setPassword: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["SetPassword"];
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Session"];
                };
            };
            /** @description Refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    changePassword: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ChangePassword"];
            };
        };
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    getAccount: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Account"];
                };
            };
            /** @description Refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    updateAccount: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["UpdateAccount"];
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Account"];
                };
            };
            /** @description Refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    createOrganization: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CreateOrganization"];
            };
        };
        responses: {
            /** @description Success */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Organization"];
                };
            };
            /** @description Refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    updateOrganization: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["UpdateOrganization"];
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Organization"];
                };
            };
            /** @description Refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    listUsers: {
        parameters: {
            query?: {
                limit?: number;
                cursor?: string;
                q?: string;
                status?: components["schemas"]["UserStatus"];
                profileId?: string;
                clientId?: string;
                isDriver?: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["UserPage"];
                };
            };
            /** @description Refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    createUser: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CreateUser"];
            };
        };
        responses: {
            /** @description Success */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ManagedUser"];
                };
            };
            /** @description Refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    getUser: {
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
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ManagedUser"];
                };
            };
            /** @description Refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    updateUser: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["UpdateUser"];
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ManagedUser"];
                };
            };
            /** @description Refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    renewInvite: {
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
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Invite"];
                };
            };
            /** @description Refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    listPeople: {
        parameters: {
            query?: {
                limit?: number;
                cursor?: string;
                q?: string;
                isDriver?: string;
                active?: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PersonPage"];
                };
            };
            /** @description Refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    listProfiles: {
        parameters: {
            query?: {
                limit?: number;
                cursor?: string;
                q?: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ProfilePage"];
                };
            };
            /** @description Refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    createProfile: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CreateProfile"];
            };
        };
        responses: {
            /** @description Success */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Profile"];
                };
            };
            /** @description Refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    getProfile: {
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
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Profile"];
                };
            };
            /** @description Refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    deleteProfile: {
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
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    updateProfile: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["UpdateProfile"];
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Profile"];
                };
            };
            /** @description Refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    listClients: {
        parameters: {
            query?: {
                limit?: number;
                cursor?: string;
                q?: string;
                active?: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ClientPage"];
                };
            };
            /** @description Refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    createClient: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CreateClient"];
            };
        };
        responses: {
            /** @description Success */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Client"];
                };
            };
            /** @description Refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    getClient: {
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
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Client"];
                };
            };
            /** @description Refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    updateClient: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["UpdateClient"];
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Client"];
                };
            };
            /** @description Refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    listApiKeys: {
        parameters: {
            query?: {
                limit?: number;
                cursor?: string;
                status?: components["schemas"]["ApiKeyStatus"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ApiKeyPage"];
                };
            };
            /** @description Refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    createApiKey: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CreateApiKey"];
            };
        };
        responses: {
            /** @description Success */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["CreatedApiKey"];
                };
            };
            /** @description Refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    getApiKey: {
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
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ApiKey"];
                };
            };
            /** @description Refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    revokeApiKey: {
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
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    listWebhooks: {
        parameters: {
            query?: {
                limit?: number;
                cursor?: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["WebhookPage"];
                };
            };
            /** @description Refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    createWebhook: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CreateWebhook"];
            };
        };
        responses: {
            /** @description Success */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["CreatedWebhook"];
                };
            };
            /** @description Refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    getWebhook: {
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
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Webhook"];
                };
            };
            /** @description Refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    deleteWebhook: {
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
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    updateWebhook: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["UpdateWebhook"];
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Webhook"];
                };
            };
            /** @description Refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    sendWebhookTest: {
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
            /** @description Success */
            202: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["WebhookDelivery"];
                };
            };
            /** @description Refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    listWebhookDeliveries: {
        parameters: {
            query?: {
                limit?: number;
                cursor?: string;
                status?: components["schemas"]["WebhookDeliveryStatus"];
            };
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["WebhookDeliveryPage"];
                };
            };
            /** @description Refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    getWebhookDelivery: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
                deliveryId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["WebhookDelivery"];
                };
            };
            /** @description Refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    resendWebhookDelivery: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
                deliveryId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            202: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["WebhookDelivery"];
                };
            };
            /** @description Refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    listEvents: {
        parameters: {
            query?: {
                limit?: number;
                cursor?: string;
                actorId?: string;
                recordType?: components["schemas"]["RecordType"];
                /** @description A day in the organization's time zone */
                date?: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ActivityEventPage"];
                };
            };
            /** @description Refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    listNotifications: {
        parameters: {
            query?: {
                limit?: number;
                cursor?: string;
                /** @description True lists only the unread ones */
                unread?: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["NotificationPage"];
                };
            };
            /** @description Refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    getUnreadCount: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["UnreadCount"];
                };
            };
            /** @description Refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    markAllNotificationsRead: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    markNotificationRead: {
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
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    getDashboard: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Dashboard"];
                };
            };
            /** @description Refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    getTripTrends: {
        parameters: {
            query?: {
                dayCount?: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["TripTrends"];
                };
            };
            /** @description Refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    getStatistics: {
        parameters: {
            query: {
                /** @description The first day, in the organization's time zone */
                fromDate: string;
                /** @description The last day */
                toDate: string;
                clientId?: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Statistics"];
                };
            };
            /** @description Refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    listVehicles: {
        parameters: {
            query?: {
                limit?: number;
                cursor?: string;
                q?: string;
                status?: components["schemas"]["VehicleStatus"];
                /** @description Service or insurance is overdue, or due within 30 days */
                hasWarnings?: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["VehiclePage"];
                };
            };
            /** @description Refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    createVehicle: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CreateVehicle"];
            };
        };
        responses: {
            /** @description Success */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Vehicle"];
                };
            };
            /** @description Refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    getVehicle: {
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
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Vehicle"];
                };
            };
            /** @description Refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    updateVehicle: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["UpdateVehicle"];
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Vehicle"];
                };
            };
            /** @description Refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    importVehicles: {
        parameters: {
            query?: {
                /** @description Reports what the import would do, and writes nothing */
                dryRun?: string;
                /** @description How to read 03/04/2027 */
                dateOrder?: components["schemas"]["DateOrder"];
                /** @description By default, the sheet whose header names the most fields */
                sheet?: string;
                /** @description The letter of the field's column, in place of the header's match. Empty for no column */
                "column.plate"?: string;
                /** @description The letter of the field's column, in place of the header's match. Empty for no column */
                "column.make"?: string;
                /** @description The letter of the field's column, in place of the header's match. Empty for no column */
                "column.model"?: string;
                /** @description The letter of the field's column, in place of the header's match. Empty for no column */
                "column.year"?: string;
                /** @description The letter of the field's column, in place of the header's match. Empty for no column */
                "column.fuel"?: string;
                /** @description The letter of the field's column, in place of the header's match. Empty for no column */
                "column.seats"?: string;
                /** @description The letter of the field's column, in place of the header's match. Empty for no column */
                "column.mileageKm"?: string;
                /** @description The letter of the field's column, in place of the header's match. Empty for no column */
                "column.nextServiceDate"?: string;
                /** @description The letter of the field's column, in place of the header's match. Empty for no column */
                "column.insuranceExpiry"?: string;
                /** @description The letter of the field's column, in place of the header's match. Empty for no column */
                "column.status"?: string;
                /** @description The value for a new record whose cell is missing or empty, written as in a cell */
                "default.make"?: string;
                /** @description The value for a new record whose cell is missing or empty, written as in a cell */
                "default.model"?: string;
                /** @description The value for a new record whose cell is missing or empty, written as in a cell */
                "default.year"?: string;
                /** @description The value for a new record whose cell is missing or empty, written as in a cell */
                "default.fuel"?: string;
                /** @description The value for a new record whose cell is missing or empty, written as in a cell */
                "default.seats"?: string;
                /** @description The value for a new record whose cell is missing or empty, written as in a cell */
                "default.mileageKm"?: string;
                /** @description The value for a new record whose cell is missing or empty, written as in a cell */
                "default.nextServiceDate"?: string;
                /** @description The value for a new record whose cell is missing or empty, written as in a cell */
                "default.insuranceExpiry"?: string;
                /** @description The value for a new record whose cell is missing or empty, written as in a cell */
                "default.status"?: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/octet-stream": string;
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ImportResult"];
                };
            };
            /** @description Refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    inspectVehicleFile: {
        parameters: {
            query?: {
                /** @description By default, the sheet whose header names the most fields */
                sheet?: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/octet-stream": string;
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ImportColumns"];
                };
            };
            /** @description Refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    importUsers: {
        parameters: {
            query?: {
                /** @description Reports what the import would do, and writes nothing */
                dryRun?: string;
                /** @description Mails an invite to each active user in the file who has neither one nor a password */
                sendInvites?: string;
                /** @description By default, the sheet whose header names the most fields */
                sheet?: string;
                /** @description The letter of the field's column, in place of the header's match. Empty for no column */
                "column.email"?: string;
                /** @description The letter of the field's column, in place of the header's match. Empty for no column */
                "column.displayName"?: string;
                /** @description The letter of the field's column, in place of the header's match. Empty for no column */
                "column.firstName"?: string;
                /** @description The letter of the field's column, in place of the header's match. Empty for no column */
                "column.phone"?: string;
                /** @description The letter of the field's column, in place of the header's match. Empty for no column */
                "column.profile"?: string;
                /** @description The letter of the field's column, in place of the header's match. Empty for no column */
                "column.client"?: string;
                /** @description The letter of the field's column, in place of the header's match. Empty for no column */
                "column.isDriver"?: string;
                /** @description The letter of the field's column, in place of the header's match. Empty for no column */
                "column.language"?: string;
                /** @description The letter of the field's column, in place of the header's match. Empty for no column */
                "column.active"?: string;
                /** @description The value for a new record whose cell is missing or empty, written as in a cell */
                "default.profile"?: string;
                /** @description The value for a new record whose cell is missing or empty, written as in a cell */
                "default.client"?: string;
                /** @description The value for a new record whose cell is missing or empty, written as in a cell */
                "default.isDriver"?: string;
                /** @description The value for a new record whose cell is missing or empty, written as in a cell */
                "default.language"?: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/octet-stream": string;
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["UserImportResult"];
                };
            };
            /** @description Refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    inspectUserFile: {
        parameters: {
            query?: {
                /** @description By default, the sheet whose header names the most fields */
                sheet?: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/octet-stream": string;
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ImportColumns"];
                };
            };
            /** @description Refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    getVehicleTemplate: {
        parameters: {
            query?: {
                format?: components["schemas"]["SpreadsheetFormat"];
                /** @description The caller's language by default */
                language?: components["schemas"]["Language"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "text/csv": string;
                    "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet": string;
                };
            };
            /** @description Refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    getUserTemplate: {
        parameters: {
            query?: {
                format?: components["schemas"]["SpreadsheetFormat"];
                /** @description The caller's language by default */
                language?: components["schemas"]["Language"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "text/csv": string;
                    "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet": string;
                };
            };
            /** @description Refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    listAbsences: {
        parameters: {
            query?: {
                limit?: number;
                cursor?: string;
                driverId?: string;
                /** @description Leaves out the absences that end before this day */
                fromDate?: string;
                /** @description Leaves out the absences that start after this day */
                toDate?: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["AbsencePage"];
                };
            };
            /** @description Refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    createAbsence: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CreateAbsence"];
            };
        };
        responses: {
            /** @description Success */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Absence"];
                };
            };
            /** @description Refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    deleteAbsence: {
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
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    listReservations: {
        parameters: {
            query?: {
                limit?: number;
                cursor?: string;
                /** @description Finds the number, an address, the client, the driver or the plate */
                q?: string;
                /** @description A day that the trip touches, in the organization's time zone */
                date?: string;
                fromDate?: string;
                toDate?: string;
                /** @description The month of startAt, so that each trip belongs to exactly one */
                month?: string;
                clientId?: string;
                driverId?: string;
                vehicleId?: string;
                requesterId?: string;
                seriesId?: string;
                alert?: components["schemas"]["ReservationAlert"];
                hasAlerts?: string;
                /** @description Has an alert, or automatic assignment found nothing */
                needsAttention?: string;
                /** @description Comma-separated. "open" is requested, assigned and in_progress */
                status?: string;
                /** @description By startAt */
                order?: "asc" | "desc";
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ReservationPage"];
                };
            };
            /** @description Refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    createReservation: {
        parameters: {
            query?: never;
            header?: {
                /** @description A repeat with the same key returns the first response */
                "idempotency-key"?: string;
            };
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CreateReservation"];
            };
        };
        responses: {
            /** @description Success */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Reservation"];
                };
            };
            /** @description Refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    countReservations: {
        parameters: {
            query?: {
                /** @description Finds the number, an address, the client, the driver or the plate */
                q?: string;
                /** @description A day that the trip touches, in the organization's time zone */
                date?: string;
                fromDate?: string;
                toDate?: string;
                /** @description The month of startAt, so that each trip belongs to exactly one */
                month?: string;
                clientId?: string;
                driverId?: string;
                vehicleId?: string;
                requesterId?: string;
                seriesId?: string;
                alert?: components["schemas"]["ReservationAlert"];
                hasAlerts?: string;
                /** @description Has an alert, or automatic assignment found nothing */
                needsAttention?: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ReservationCounts"];
                };
            };
            /** @description Refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    getReservation: {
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
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Reservation"];
                };
            };
            /** @description Refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    updateReservation: {
        parameters: {
            query?: never;
            header?: {
                /** @description A repeat with the same key returns the first response */
                "idempotency-key"?: string;
            };
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["UpdateReservation"];
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Reservation"];
                };
            };
            /** @description Refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    cancelReservation: {
        parameters: {
            query?: never;
            header?: {
                /** @description A repeat with the same key returns the first response */
                "idempotency-key"?: string;
            };
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CancelReservation"];
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Reservation"];
                };
            };
            /** @description Refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    getTimeline: {
        parameters: {
            query?: {
                limit?: number;
                cursor?: string;
            };
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["TimelinePage"];
                };
            };
            /** @description Refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    getTravelEstimate: {
        parameters: {
            query: {
                pickupLat: number;
                pickupLng: number;
                destLat: number;
                destLng: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["TravelEstimate"];
                };
            };
            /** @description Refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    createSeries: {
        parameters: {
            query?: never;
            header?: {
                /** @description A repeat with the same key returns the first response */
                "idempotency-key"?: string;
            };
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CreateSeries"];
            };
        };
        responses: {
            /** @description Success */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SeriesResult"];
                };
            };
            /** @description Refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    updateFollowingOccurrences: {
        parameters: {
            query?: never;
            header?: {
                /** @description A repeat with the same key returns the first response */
                "idempotency-key"?: string;
            };
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["UpdateReservation"];
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SeriesResult"];
                };
            };
            /** @description Refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    cancelFollowingOccurrences: {
        parameters: {
            query?: never;
            header?: {
                /** @description A repeat with the same key returns the first response */
                "idempotency-key"?: string;
            };
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CancelReservation"];
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SeriesResult"];
                };
            };
            /** @description Refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    listCandidates: {
        parameters: {
            query?: {
                q?: string;
                /** @description Applies to the available and to the unavailable ones */
                limit?: number;
            };
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Candidates"];
                };
            };
            /** @description Refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    assignReservation: {
        parameters: {
            query?: never;
            header?: {
                /** @description A repeat with the same key returns the first response */
                "idempotency-key"?: string;
            };
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["AssignReservation"];
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Reservation"];
                };
            };
            /** @description Refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    unassignReservation: {
        parameters: {
            query?: never;
            header?: {
                /** @description A repeat with the same key returns the first response */
                "idempotency-key"?: string;
            };
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ReservationVersion"];
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Reservation"];
                };
            };
            /** @description Refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    reassignReservations: {
        parameters: {
            query?: never;
            header?: {
                /** @description A repeat with the same key returns the first response */
                "idempotency-key"?: string;
            };
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ReassignReservations"];
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Reassignment"];
                };
            };
            /** @description Refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    createDayPlan: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CreateDayPlan"];
            };
        };
        responses: {
            /** @description Success */
            202: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["CreatedDayPlan"];
                };
            };
            /** @description Refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    getDayPlan: {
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
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["DayPlan"];
                };
            };
            /** @description Refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    applyDayPlan: {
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
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["DayPlan"];
                };
            };
            /** @description Refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    getSchedule: {
        parameters: {
            query: {
                date: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Schedule"];
                };
            };
            /** @description Refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    moveReservation: {
        parameters: {
            query?: never;
            header?: {
                /** @description A repeat with the same key returns the first response */
                "idempotency-key"?: string;
            };
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["MoveReservation"];
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Reservation"];
                };
            };
            /** @description Refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    startTrip: {
        parameters: {
            query?: never;
            header?: {
                /** @description A repeat with the same key returns the first response */
                "idempotency-key"?: string;
            };
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["StartTrip"];
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Reservation"];
                };
            };
            /** @description Refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    completeTrip: {
        parameters: {
            query?: never;
            header?: {
                /** @description A repeat with the same key returns the first response */
                "idempotency-key"?: string;
            };
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CompleteTrip"];
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Reservation"];
                };
            };
            /** @description Refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    setPositionSharing: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PositionSharing"];
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Reservation"];
                };
            };
            /** @description Refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    getTrackingLinkStatus: {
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
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["TrackingLinkStatus"];
                };
            };
            /** @description Refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    createTrackingLink: {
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
            /** @description Success */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["TrackingLink"];
                };
            };
            /** @description Refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    revokeTrackingLinks: {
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
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    getTrackedTrip: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                token: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["TrackedTrip"];
                };
            };
            /** @description Refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    listReports: {
        parameters: {
            query?: {
                limit?: number;
                cursor?: string;
                /** @description Title, body, signature, author's name or reservation number */
                q?: string;
                type?: components["schemas"]["ReportType"];
                authorId?: string;
                reservationId?: string;
                /** @description The day of startedAt in the organization's time zone */
                date?: string;
                approved?: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ReportPage"];
                };
            };
            /** @description Refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    getReport: {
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
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Report"];
                };
            };
            /** @description Refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    saveReport: {
        parameters: {
            query?: never;
            header?: {
                /** @description A repeat with the same key returns the first response */
                "idempotency-key"?: string;
            };
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["SaveReport"];
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Report"];
                };
            };
            /** @description Refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    listReportVersions: {
        parameters: {
            query?: {
                limit?: number;
                cursor?: string;
            };
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ReportVersionPage"];
                };
            };
            /** @description Refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    approveReport: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ApproveReport"];
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Report"];
                };
            };
            /** @description Refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    getReportPdf: {
        parameters: {
            query?: {
                /** @description The caller's language by default */
                language?: components["schemas"]["Language"];
            };
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/pdf": string;
                };
            };
            /** @description Refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    getPhoto: {
        parameters: {
            query?: {
                size?: components["schemas"]["PhotoSize"];
            };
            header?: never;
            path: {
                id: string;
                photoId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "image/jpeg": string;
                };
            };
            /** @description Refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    uploadPhoto: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
                photoId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "image/*": string;
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Photo"];
                };
            };
            /** @description Refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    exportReservations: {
        parameters: {
            query?: {
                /** @description Finds the number, an address, the client, the driver or the plate */
                q?: string;
                /** @description A day that the trip touches, in the organization's time zone */
                date?: string;
                fromDate?: string;
                toDate?: string;
                /** @description The month of startAt, so that each trip belongs to exactly one */
                month?: string;
                clientId?: string;
                driverId?: string;
                vehicleId?: string;
                requesterId?: string;
                seriesId?: string;
                alert?: components["schemas"]["ReservationAlert"];
                hasAlerts?: string;
                /** @description Has an alert, or automatic assignment found nothing */
                needsAttention?: string;
                /** @description Comma-separated. "open" is requested, assigned and in_progress */
                status?: string;
                /** @description By startAt */
                order?: "asc" | "desc";
                format?: components["schemas"]["SpreadsheetFormat"];
                /** @description The caller's language by default */
                language?: components["schemas"]["Language"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "text/csv": string;
                    "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet": string;
                };
            };
            /** @description Refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    exportReports: {
        parameters: {
            query?: {
                /** @description Title, body, signature, author's name or reservation number */
                q?: string;
                type?: components["schemas"]["ReportType"];
                authorId?: string;
                reservationId?: string;
                /** @description The day of startedAt in the organization's time zone */
                date?: string;
                approved?: string;
                format?: components["schemas"]["SpreadsheetFormat"];
                /** @description The caller's language by default */
                language?: components["schemas"]["Language"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "text/csv": string;
                    "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet": string;
                };
            };
            /** @description Refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    exportVehicles: {
        parameters: {
            query?: {
                q?: string;
                status?: components["schemas"]["VehicleStatus"];
                /** @description Service or insurance is overdue, or due within 30 days */
                hasWarnings?: string;
                format?: components["schemas"]["SpreadsheetFormat"];
                /** @description The caller's language by default */
                language?: components["schemas"]["Language"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "text/csv": string;
                    "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet": string;
                };
            };
            /** @description Refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    getStatement: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
                month: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Statement"];
                };
            };
            /** @description Refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    getStatementFile: {
        parameters: {
            query?: {
                format?: components["schemas"]["StatementFormat"];
                /** @description The caller's language by default */
                language?: components["schemas"]["Language"];
            };
            header?: never;
            path: {
                id: string;
                month: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/pdf": string;
                    "text/csv": string;
                    "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet": string;
                };
            };
            /** @description Refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    searchAddresses: {
        parameters: {
            query?: {
                /** @description When empty, only saved and recent addresses are returned */
                q?: string;
                /** @description Prefers results near this point */
                lat?: number;
                lng?: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["AddressResultList"];
                };
            };
            /** @description Refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    listSavedAddresses: {
        parameters: {
            query?: {
                limit?: number;
                cursor?: string;
                q?: string;
                clientId?: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SavedAddressPage"];
                };
            };
            /** @description Refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    createSavedAddress: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CreateSavedAddress"];
            };
        };
        responses: {
            /** @description Success */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SavedAddress"];
                };
            };
            /** @description Refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    getSavedAddress: {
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
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SavedAddress"];
                };
            };
            /** @description Refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    deleteSavedAddress: {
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
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    updateSavedAddress: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["UpdateSavedAddress"];
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SavedAddress"];
                };
            };
            /** @description Refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    getBasemap: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Basemap"];
                };
            };
            /** @description Refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    streamUpdates: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "text/event-stream": components["schemas"]["StreamEvent"];
                };
            };
            /** @description Refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    receiveEvent: {
        parameters: {
            query?: never;
            header: {
                /** @description The delivery's id, the same in every retry and resend */
                "webhook-id": string;
                /** @description The time of this attempt, in seconds since the Unix epoch */
                "webhook-timestamp": string;
                /** @description `v1,` and the base64 HMAC-SHA256 of `<id>.<timestamp>.<body>` */
                "webhook-signature": string;
            };
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["WebhookPayload"];
            };
        };
        responses: {
            /** @description Pauses the webhook */
            410: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Acknowledges the delivery, within 10 seconds */
            "2XX": {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description The delivery is retried with backoff. A redirect is not followed */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
        };
    };
}
